import { randomUUID } from 'node:crypto';
import type { EntityManager } from 'typeorm';
import { UserEntity } from '../entities/user.entity.js';
import { buildDeletedAccountError } from '../errors/httpError.js';

export async function findOrCreateUser(
  manager: EntityManager,
  email: string,
  now: Date,
): Promise<UserEntity> {
  await manager
    .createQueryBuilder()
    .insert()
    .into(UserEntity)
    .values({ id: randomUUID(), email, createdAt: now })
    .orIgnore()
    .execute();
  return manager.findOneByOrFail(UserEntity, { email });
}

/** Locks the user's row until `manager`'s transaction ends. Throws if the account was deleted. */
export async function lockUser(manager: EntityManager, userId: string): Promise<UserEntity> {
  const user = await manager.findOne(UserEntity, {
    where: { id: userId },
    lock: { mode: 'pessimistic_write' },
  });
  if (!user) {
    throw buildDeletedAccountError();
  }
  return user;
}
