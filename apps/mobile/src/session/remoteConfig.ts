import type { RemoteConfig, SeasonalThemeId } from '@moonlap/api-client';
import { DEFAULT_FREE_CHALLENGES_UNTIL } from '@moonlap/domain';
import { z } from 'zod';

export const DEFAULT_REMOTE_CONFIG: RemoteConfig = {
  freeChallengesUntil: DEFAULT_FREE_CHALLENGES_UNTIL,
  activeThemes: [],
};

const KNOWN_THEMES: Record<SeasonalThemeId, true> = { winter: true, halloween: true };

export const remoteConfigSchema: z.ZodType<RemoteConfig> = z.object({
  freeChallengesUntil: z.iso.date(),
  // A later server may list themes that this version does not have.
  activeThemes: z
    .array(z.string())
    .transform((ids) => ids.filter((id): id is SeasonalThemeId => id in KNOWN_THEMES)),
});
