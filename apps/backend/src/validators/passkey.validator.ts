import { z } from 'zod';
import { buildTextSchema, timestampSchema, uuidSchema } from './common.validator.js';

const webAuthnJsonSchema = z.record(z.string(), z.unknown());

export const passkeySchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Passkey' });

export const passkeyListSchema = z
  .object({ passkeys: z.array(passkeySchema) })
  .meta({ id: 'PasskeyList' });

export const passkeyCeremonySchema = z
  .object({
    ceremonyId: uuidSchema,
    options: webAuthnJsonSchema.meta({
      description: 'WebAuthn creation or request options, as JSON.',
    }),
  })
  .meta({ id: 'PasskeyCeremony' });

export const passkeySignInRequestSchema = z
  .object({ ceremonyId: uuidSchema, credential: webAuthnJsonSchema })
  .meta({ id: 'PasskeySignInRequest' });

export const passkeyRegistrationRequestSchema = z
  .object({ ceremonyId: uuidSchema, credential: webAuthnJsonSchema, name: buildTextSchema(1, 60) })
  .meta({ id: 'PasskeyRegistrationRequest' });
