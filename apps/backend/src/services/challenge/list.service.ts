import type { EntityManager } from 'typeorm';
import type { Dependencies } from '../../dependencies.js';
import { ChallengeParticipantEntity } from '../../entities/challengeParticipant.entity.js';
import {
  CURSOR_SEPARATOR,
  type Challenge,
  type ChallengeListQuery,
  type ChallengePage,
} from '../../validators/challenge.validator.js';
import {
  buildVisibleChallengeQuery,
  convertToSearchText,
  fetchChallenges,
} from './challengeQuery.js';

const CHALLENGE_PAGE_SIZE = 20;

function findJoinedChallenges(manager: EntityManager, userId: string): Promise<Challenge[]> {
  return fetchChallenges(
    buildVisibleChallengeQuery(manager, userId)
      .innerJoin(
        ChallengeParticipantEntity,
        'participant',
        'participant.challengeId = challenge.id',
      )
      .andWhere('participant.userId = :userId')
      .orderBy('participant.createdAt', 'DESC'),
  );
}

/** Returns a page of challenges, newest first. The cursor names the last one of the page before. */
export async function listChallenges(
  { dataSource: { manager } }: Dependencies,
  userId: string,
  { search, cursor }: ChallengeListQuery,
): Promise<ChallengePage> {
  const query = buildVisibleChallengeQuery(manager, userId)
    .orderBy('challenge.createdAt', 'DESC')
    .addOrderBy('challenge.id', 'DESC')
    .limit(CHALLENGE_PAGE_SIZE + 1);
  if (search) {
    const searchText = convertToSearchText(search);
    query.andWhere('strpos(challenge.searchText, :searchText) > 0', { searchText });
  }
  if (cursor) {
    const [createdAt, id] = cursor.split(CURSOR_SEPARATOR);
    query.andWhere('(challenge.createdAt, challenge.id) < (:createdAt, :id)', { createdAt, id });
  }

  const found = await fetchChallenges(query);
  const challenges = found.slice(0, CHALLENGE_PAGE_SIZE);
  const last = found.length > CHALLENGE_PAGE_SIZE ? challenges.at(-1) : undefined;
  return {
    challenges,
    joined: cursor ? [] : await findJoinedChallenges(manager, userId),
    nextCursor: last ? [last.createdAt, last.id].join(CURSOR_SEPARATOR) : null,
  };
}
