import { z } from 'zod';
import { localDateSchema } from './common.validator.js';
import { seasonalThemeIdSchema } from './theme.validator.js';

export const remoteConfigSchema = z
  .object({ freeChallengesUntil: localDateSchema, activeThemes: z.array(seasonalThemeIdSchema) })
  .meta({ id: 'RemoteConfig' });

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });
