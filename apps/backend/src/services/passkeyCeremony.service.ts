import { randomUUID } from 'node:crypto';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { IsNull, MoreThan } from 'typeorm';
import type { Dependencies } from '../dependencies.js';
import { PasskeyCeremonyEntity } from '../entities/passkeyCeremony.entity.js';
import { HttpError } from '../errors/httpError.js';

export const CEREMONY_LIFETIME_MS = 5 * 60 * 1000;

/** Stores `challenge` and returns the ceremony's id. `userId` is null for a sign-in. */
export async function createCeremony(
  { clock, dataSource }: Dependencies,
  userId: string | null,
  challenge: string,
): Promise<string> {
  const id = randomUUID();
  const expiresAt = addMilliseconds(clock.getNow(), CEREMONY_LIFETIME_MS);
  await dataSource.manager.insert(PasskeyCeremonyEntity, { id, userId, challenge, expiresAt });
  return id;
}

/** Deletes the ceremony and returns its challenge, so that only one request can answer it. */
export async function consumeCeremony(
  { clock, dataSource }: Dependencies,
  userId: string | null,
  ceremonyId: string,
): Promise<string> {
  const { raw: deletedRows } = await dataSource
    .createQueryBuilder()
    .delete()
    .from(PasskeyCeremonyEntity)
    .where({ id: ceremonyId, userId: userId ?? IsNull(), expiresAt: MoreThan(clock.getNow()) })
    .returning('challenge')
    .execute();
  if (deletedRows.length === 0) {
    throw new HttpError('invalid_passkey', 'ceremonyId is unknown, expired or already used.');
  }
  return deletedRows[0].challenge;
}
