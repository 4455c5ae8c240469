import { MoreThan, type DataSource } from 'typeorm';
import { PremiumPeriodEntity } from '../entities/premiumPeriod.entity.js';
import { UserEntity } from '../entities/user.entity.js';
import { lockUser } from './user.service.js';

export type Subscription = Pick<UserEntity, 'premiumUntil' | 'planId'>;

export function isPremium({ premiumUntil }: Pick<UserEntity, 'premiumUntil'>, now: Date): boolean {
  return premiumUntil !== null && premiumUntil > now;
}

/**
 * Sets the subscription and keeps `premium_periods` in step with it. Time already spent as premium
 * is never taken back: a `premiumUntil` that is null or past ends the running period at `now`.
 */
export function setSubscription(
  dataSource: DataSource,
  userId: string,
  subscription: Subscription,
  now: Date,
): Promise<UserEntity> {
  const { premiumUntil } = subscription;
  const endsAt = premiumUntil !== null && premiumUntil > now ? premiumUntil : now;

  return dataSource.transaction(async (manager) => {
    const user = await lockUser(manager, userId);
    if (isPremium(user, now)) {
      await manager.update(PremiumPeriodEntity, { userId, endsAt: MoreThan(now) }, { endsAt });
    } else if (isPremium(subscription, now)) {
      await manager.upsert(PremiumPeriodEntity, { userId, startsAt: now, endsAt }, [
        'userId',
        'startsAt',
      ]);
    }
    await manager.update(UserEntity, { id: userId }, subscription);
    return { ...user, ...subscription };
  });
}
