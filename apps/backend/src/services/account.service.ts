import { In } from 'typeorm';
import type { Dependencies } from '../dependencies.js';
import { RateLimitEntity } from '../entities/rateLimit.entity.js';
import { SignInCodeEntity } from '../entities/signInCode.entity.js';
import { UserEntity } from '../entities/user.entity.js';
import { HttpError } from '../errors/httpError.js';
import type { User } from '../validators/account.validator.js';
import { isPremium, setSubscription } from './premium.service.js';
import { listRateLimitRowKeys } from './rateLimit.service.js';

export function serialiseUser(user: UserEntity, now: Date): User {
  return {
    id: user.id,
    email: user.email,
    isPremium: isPremium(user, now),
    premiumUntil: user.premiumUntil?.toISOString() ?? null,
    planId: user.planId,
    createdAt: user.createdAt.toISOString(),
  };
}

/** An operator's grant has no plan. The store does not know of it, so a receipt cannot shorten it. */
function hasLongerGrant({ planId, premiumUntil }: UserEntity, expiresAt: Date): boolean {
  return planId === null && premiumUntil !== null && premiumUntil > expiresAt;
}

/** Replaces the user's subscription with what the store reports for `receipt`. */
export async function applyPurchase(
  { clock, dataSource, purchaseVerifier }: Dependencies,
  user: UserEntity,
  receipt: string,
): Promise<UserEntity> {
  if (!purchaseVerifier) {
    throw new HttpError('store_not_connected', 'The server has no purchase verifier.');
  }
  const purchase = await purchaseVerifier.verifyReceipt(receipt, user.id);
  if (!purchase) {
    throw new HttpError('invalid_purchase', 'The store did not confirm the receipt.');
  }
  if (hasLongerGrant(user, purchase.expiresAt)) {
    return user;
  }
  const subscription = { premiumUntil: purchase.expiresAt, planId: purchase.planId };
  return setSubscription(dataSource, user.id, subscription, clock.getNow());
}

/** Rows that reference the user go by cascade. The others are keyed by address or by hash. */
export async function deleteUser(
  dependencies: Dependencies,
  { id, email }: UserEntity,
): Promise<void> {
  const rateLimitRowKeys = [id, email].flatMap((key) => listRateLimitRowKeys(dependencies, key));
  await dependencies.dataSource.transaction(async (manager) => {
    await manager.delete(SignInCodeEntity, { email });
    await manager.delete(UserEntity, { id });
    await manager.delete(RateLimitEntity, { key: In(rateLimitRowKeys) });
  });
}
