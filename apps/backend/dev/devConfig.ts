import {
  DEFAULT_FREE_CHALLENGES_UNTIL,
  DEFAULT_RATE_LIMITS,
  type AppConfig,
  type RateLimits,
} from '../src/config/appConfig.js';

/** Test suites and benchmarks send every request from one IP address. */
const RAISED_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, { maxCount: 1e7, windowSeconds: 60 }]),
) as RateLimits;

export const devConfig: AppConfig = {
  hashSecret: 'moonlap-development-hash-secret',
  trustedProxyCount: 0,
  operatorEmail: 'operator@moonlap.test',
  freeChallengesUntil: DEFAULT_FREE_CHALLENGES_UNTIL,
  activeThemes: null,
  passkeys: {
    rpId: 'localhost',
    origins: [/^http:\/\/localhost(:\d+)?$/],
    iosAppIds: [],
    androidApp: null,
  },
  rateLimits: RAISED_RATE_LIMITS,
};
