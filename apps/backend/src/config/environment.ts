import { existsSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from '../errors/startupError.js';
import { emailSchema } from '../validators/auth.validator.js';
import { localDateSchema } from '../validators/common.validator.js';
import { seasonalThemeIdSchema } from '../validators/theme.validator.js';
import { DEFAULT_FREE_CHALLENGES_UNTIL } from './appConfig.js';
import { DEFAULT_POOL_SIZE } from './dataSource.js';

function buildListSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be 32 hexadecimal bytes joined by colons');

const iosAppIdSchema = z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.id');

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgresql:// URL' }),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string().includes('@', { error: 'must contain an e-mail address' }),
    HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).max(10).default(0),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(DEFAULT_POOL_SIZE),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).default('info'),
    OPERATOR_EMAIL: emailSchema.optional(),
    FREE_CHALLENGES_UNTIL: localDateSchema.default(DEFAULT_FREE_CHALLENGES_UNTIL),
    ACTIVE_THEMES: z
      .union([z.literal('none').transform(() => []), buildListSchema(seasonalThemeIdSchema)], {
        error: `must be "none" or a list of ${seasonalThemeIdSchema.options.join(', ')}`,
      })
      .optional(),
    PASSKEY_DOMAIN: z
      .string()
      .toLowerCase()
      .regex(z.regexes.hostname, 'must be a domain without scheme or path')
      .optional(),
    IOS_APP_IDS: buildListSchema(iosAppIdSchema).default([]),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: buildListSchema(fingerprintSchema).default([]),
  })
  .refine(
    (values) =>
      values.PASSKEY_DOMAIN || (values.IOS_APP_IDS.length === 0 && !values.ANDROID_PACKAGE_NAME),
    { path: ['PASSKEY_DOMAIN'], error: 'is required with IOS_APP_IDS or ANDROID_PACKAGE_NAME' },
  )
  .refine(
    (values) =>
      Boolean(values.ANDROID_PACKAGE_NAME) === values.ANDROID_CERTIFICATE_FINGERPRINTS.length > 0,
    {
      path: ['ANDROID_PACKAGE_NAME'],
      error: 'must be set together with ANDROID_CERTIFICATE_FINGERPRINTS',
    },
  );

export type ServerEnvironment = z.infer<typeof serverEnvironmentSchema>;

/** Treats a blank variable as unset. The error names each invalid variable, never its value. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  variables: NodeJS.ProcessEnv,
): Values {
  const setVariables = Object.fromEntries(
    Object.entries(variables)
      .map(([name, value]) => [name, value?.trim()])
      .filter(([, value]) => value),
  );
  const result = schema.safeParse(setVariables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ code, path, message }) => {
    const name = String(path[0]);
    const isMissing = code === 'invalid_type' && !(name in setVariables);
    return `  ${name}: ${isMissing ? 'is required' : message}`;
  });
  throw new StartupError(['Invalid configuration (see .env.example):', ...problems].join('\n'));
}

/** Reads the process's environment and, for variables that it lacks, `.env`. */
export function loadEnvironment<Values>(schema: z.ZodType<Values>): Values {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return parseEnvironment(schema, process.env);
}
