import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { ChallengeEntity } from '../../entities/challenge.entity.js';
import { HttpError } from '../../errors/httpError.js';
import type { Challenge } from '../../validators/challenge.validator.js';

type ChallengeQuery = SelectQueryBuilder<ChallengeEntity>;
type ChallengeRow = Omit<Challenge, 'createdAt'> & { createdAt: Date };

export function convertToSearchText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

export function buildNotFoundError(challengeId: string): HttpError {
  return new HttpError('not_found', `No challenge with the id ${challengeId} is available.`);
}

/** Starts a query for the shared challenges and the user's own, without those the user reported. */
export function buildVisibleChallengeQuery(manager: EntityManager, userId: string): ChallengeQuery {
  return manager
    .createQueryBuilder(ChallengeEntity, 'challenge')
    .where('(challenge.shared OR challenge.creatorId = :userId)', { userId })
    .andWhere(
      `NOT EXISTS (
        SELECT FROM challenge_reports WHERE challenge_id = challenge.id AND user_id = :userId
      )`,
    );
}

/** Runs a query from `buildVisibleChallengeQuery`. The result names no other user. */
export async function fetchChallenges(query: ChallengeQuery): Promise<Challenge[]> {
  const rows = await query
    .select('challenge.id', 'id')
    .addSelect('challenge.title', 'title')
    .addSelect('challenge.icon', 'icon')
    .addSelect('challenge.days', 'days')
    .addSelect('challenge.shared', 'shared')
    .addSelect('challenge.createdAt', 'createdAt')
    .addSelect('coalesce(challenge.creatorId = :userId, false)', 'isOwn')
    .addSelect(
      '(SELECT count(*) FROM challenge_participants WHERE challenge_id = challenge.id)',
      'participants',
    )
    .getRawMany<ChallengeRow>();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Returns a visible challenge, and holds off its deletion until `manager`'s transaction ends. */
export async function lockVisibleChallenge(
  manager: EntityManager,
  userId: string,
  challengeId: string,
): Promise<Challenge> {
  const [challenge] = await fetchChallenges(
    buildVisibleChallengeQuery(manager, userId)
      .andWhere('challenge.id = :challengeId', { challengeId })
      .setLock('for_key_share'),
  );
  if (!challenge) {
    throw buildNotFoundError(challengeId);
  }
  return challenge;
}
