import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { RateLimitName } from '../config/appConfig.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors/httpError.js';
import { hashWithSecret } from './hashing.js';

function buildDatabaseLimiter(
  { config, dataSource }: Dependencies,
  name: RateLimitName,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: dataSource,
    storeType: 'typeorm',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: config.rateLimits[name].maxCount,
    duration: config.rateLimits[name].windowSeconds,
  });
}

/** Counts one use of `key`, and throws `rate_limited` once `limiter` is exhausted. */
export async function consumeOrThrow(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new HttpError('rate_limited', `Too many requests. Retry in ${retryAfterSeconds} s.`, {
      retryAfterSeconds,
    });
  }
}

/** Counts one use of `key` in PostgreSQL, where every instance sees it. The key is stored hashed. */
export async function enforceRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  const keyHash = hashWithSecret(dependencies.config.hashSecret, key);
  await consumeOrThrow(buildDatabaseLimiter(dependencies, name), keyHash);
}

/** Takes back one use that `enforceRateLimit` counted. */
export async function refundRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  const keyHash = hashWithSecret(dependencies.config.hashSecret, key);
  await buildDatabaseLimiter(dependencies, name).reward(keyHash);
}

/** Returns the primary key that each limit's row for `key` would have in `rate_limits`. */
export function listRateLimitRowKeys(dependencies: Dependencies, key: string): string[] {
  const { hashSecret, rateLimits } = dependencies.config;
  const keyHash = hashWithSecret(hashSecret, key);
  return (Object.keys(rateLimits) as RateLimitName[]).map((name) =>
    buildDatabaseLimiter(dependencies, name).getKey(keyHash),
  );
}
