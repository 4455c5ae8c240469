import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { LessThan, MoreThan } from 'typeorm';
import type { RateLimitName } from '../config/appConfig.js';
import type { Dependencies } from '../dependencies.js';
import { SignInCodeEntity } from '../entities/signInCode.entity.js';
import type { UserEntity } from '../entities/user.entity.js';
import { HttpError } from '../errors/httpError.js';
import { hashWithSecret } from './hashing.js';
import { enforceRateLimit, refundRateLimit } from './rateLimit.service.js';
import { buildSignInCodeMail } from './signInCodeMail.js';
import { findOrCreateUser } from './user.service.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPT_COUNT = 5;
const EMAIL_RATE_LIMIT_NAMES: RateLimitName[] = ['codeRequestsByEmail', 'dailyCodeRequestsByEmail'];

function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}

function hashCode(secret: string, email: string, code: string): string {
  return hashWithSecret(secret, `${email}:${code}`);
}

/**
 * Mails a new code, which replaces the address's previous one. After an SMTP failure the previous
 * code still works, and the request does not count against the address.
 */
export async function sendSignInCode(dependencies: Dependencies, email: string): Promise<void> {
  const { clock, config, dataSource, mailer } = dependencies;
  for (const name of EMAIL_RATE_LIMIT_NAMES) {
    await enforceRateLimit(dependencies, name, email);
  }

  const code = generateCode();
  try {
    await mailer.sendMail(buildSignInCodeMail(email, code, CODE_LIFETIME_MINUTES));
  } catch (cause) {
    for (const name of EMAIL_RATE_LIMIT_NAMES) {
      await refundRateLimit(dependencies, name, email);
    }
    throw new HttpError('mail_failed', 'The SMTP server did not accept the mail.', { cause });
  }

  await dataSource.manager.upsert(
    SignInCodeEntity,
    {
      email,
      codeHash: hashCode(config.hashSecret, email, code),
      failedAttemptCount: 0,
      expiresAt: addMinutes(clock.getNow(), CODE_LIFETIME_MINUTES),
    },
    ['email'],
  );
}

/** Uses up the code and returns its user, who is created at the first sign-in. */
export async function redeemSignInCode(
  { clock, config, dataSource }: Dependencies,
  email: string,
  code: string,
): Promise<UserEntity> {
  const now = clock.getNow();

  // The row lock serialises concurrent attempts. A failure returns null instead of throwing, so
  // that its count is committed.
  const user = await dataSource.transaction(async (manager) => {
    const storedCode = await manager.findOne(SignInCodeEntity, {
      where: {
        email,
        expiresAt: MoreThan(now),
        failedAttemptCount: LessThan(MAX_FAILED_ATTEMPT_COUNT),
      },
      lock: { mode: 'pessimistic_write' },
    });
    if (!storedCode) {
      return null;
    }
    if (storedCode.codeHash !== hashCode(config.hashSecret, email, code)) {
      await manager.increment(SignInCodeEntity, { email }, 'failedAttemptCount', 1);
      return null;
    }
    await manager.delete(SignInCodeEntity, { email });
    return findOrCreateUser(manager, email, now);
  });

  if (!user) {
    throw new HttpError('invalid_code', 'The code is wrong, expired or already used.');
  }
  return user;
}
