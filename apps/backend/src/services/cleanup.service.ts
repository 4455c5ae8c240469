import { LessThanOrEqual } from 'typeorm';
import type { Dependencies } from '../dependencies.js';
import { PasskeyCeremonyEntity } from '../entities/passkeyCeremony.entity.js';
import { RateLimitEntity } from '../entities/rateLimit.entity.js';
import { SessionEntity } from '../entities/session.entity.js';
import { SignInCodeEntity } from '../entities/signInCode.entity.js';

export async function deleteExpiredRows({ clock, dataSource }: Dependencies): Promise<void> {
  const now = clock.getNow();
  for (const entity of [SignInCodeEntity, PasskeyCeremonyEntity, SessionEntity]) {
    await dataSource.manager.delete(entity, { expiresAt: LessThanOrEqual(now) });
  }
  await dataSource.manager.delete(RateLimitEntity, { expire: LessThanOrEqual(now.getTime()) });
}
