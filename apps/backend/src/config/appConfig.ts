import type { SeasonalThemeId } from '../validators/theme.validator.js';

export interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

export const DEFAULT_RATE_LIMITS = {
  /** Counted in each process's memory, so that it adds no SQL statement to a request. */
  requestsByIp: { maxCount: 3000, windowSeconds: 60 },
  codeRequestsByEmail: { maxCount: 5, windowSeconds: 15 * 60 },
  dailyCodeRequestsByEmail: { maxCount: 20, windowSeconds: 24 * 60 * 60 },
  codeRequestsByIp: { maxCount: 60, windowSeconds: 60 * 60 },
  signInAttemptsByIp: { maxCount: 120, windowSeconds: 15 * 60 },
  passkeyRegistrationsByUser: { maxCount: 30, windowSeconds: 60 * 60 },
  purchasesByUser: { maxCount: 60, windowSeconds: 60 * 60 },
  feedbackByUser: { maxCount: 30, windowSeconds: 24 * 60 * 60 },
  challengeCreationsByUser: { maxCount: 20, windowSeconds: 24 * 60 * 60 },
  challengeWritesByUser: { maxCount: 120, windowSeconds: 60 * 60 },
  foodScansByUser: { maxCount: 120, windowSeconds: 60 * 60 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;

export const DEFAULT_FREE_CHALLENGES_UNTIL = '2026-12-01';

export interface PasskeyConfig {
  /** The domain that passkeys belong to (the WebAuthn relying party id). */
  rpId: string;
  /** Origins that a ceremony may come from. */
  origins: (string | RegExp)[];
  /** `<team id>.<bundle id>` of each iOS app. */
  iosAppIds: string[];
  androidApp: { packageName: string; certificateFingerprints: string[] } | null;
}

export interface AppConfig {
  /** The HMAC key for sign-in codes and rate limit keys. */
  hashSecret: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  /** Receives feedback and challenge reports. */
  operatorEmail: string | null;
  freeChallengesUntil: string;
  /** Replaces the seasonal calendar unless null. */
  activeThemes: SeasonalThemeId[] | null;
  /** Null turns passkeys off. */
  passkeys: PasskeyConfig | null;
  rateLimits: RateLimits;
}
