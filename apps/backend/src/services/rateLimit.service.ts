import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { RateLimitName } from '../config/appConfig.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../errors/httpError.js';
import { hashWithSecret } from './hashing.js';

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
  { config, dataSource }: Dependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: dataSource,
    storeType: 'typeorm',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: config.rateLimits[name].maxCount,
    duration: config.rateLimits[name].windowSeconds,
  });
  await consumeOrThrow(limiter, hashWithSecret(config.hashSecret, key));
}
