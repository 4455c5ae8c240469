import type { Dependencies } from '../../dependencies.js';
import { ChallengeEntity } from '../../entities/challenge.entity.js';
import { ChallengeReportEntity } from '../../entities/challengeReport.entity.js';
import { HttpError } from '../../errors/httpError.js';
import type { Challenge, CreateChallengeRequest } from '../../validators/challenge.validator.js';
import { notifyOperator } from '../operator.service.js';
import { lockUser } from '../user.service.js';
import { buildNotFoundError, convertToSearchText, lockVisibleChallenge } from './challengeQuery.js';

const MAX_OWNED_CHALLENGE_COUNT = 100;

/** Creates the challenge, or returns the user's stored one with the same id. Does not join it. */
export function createChallenge(
  { clock, dataSource }: Dependencies,
  userId: string,
  request: CreateChallengeRequest,
): Promise<Challenge> {
  return dataSource.transaction(async (manager) => {
    await lockUser(manager, userId);
    const searchText = convertToSearchText(request.title);
    await manager
      .createQueryBuilder()
      .insert()
      .into(ChallengeEntity)
      .values({ ...request, searchText, creatorId: userId, createdAt: clock.getNow() })
      .orIgnore()
      .execute();

    if (!(await manager.existsBy(ChallengeEntity, { id: request.id, creatorId: userId }))) {
      throw new HttpError('invalid_request', `body.id: ${request.id} is already in use.`);
    }
    const ownedCount = await manager.countBy(ChallengeEntity, { creatorId: userId });
    if (ownedCount > MAX_OWNED_CHALLENGE_COUNT) {
      throw new HttpError(
        'quota_exceeded',
        `An account can own at most ${MAX_OWNED_CHALLENGE_COUNT} challenges.`,
      );
    }
    return lockVisibleChallenge(manager, userId, request.id);
  });
}

/** Deletes the user's own challenge. The participants keep their habits. */
export async function withdrawChallenge(
  { dataSource }: Dependencies,
  userId: string,
  challengeId: string,
): Promise<void> {
  const { affected } = await dataSource.manager.delete(ChallengeEntity, {
    id: challengeId,
    creatorId: userId,
  });
  if (affected === 0) {
    throw buildNotFoundError(challengeId);
  }
}

/** Returns the reported challenge, or null if the user has reported it before. */
function storeReport(
  { clock, dataSource }: Dependencies,
  userId: string,
  challengeId: string,
): Promise<Challenge | null> {
  return dataSource.transaction(async (manager) => {
    await lockUser(manager, userId);
    if (await manager.existsBy(ChallengeReportEntity, { challengeId, userId })) {
      return null;
    }
    const challenge = await lockVisibleChallenge(manager, userId, challengeId);
    if (challenge.isOwn) {
      throw new HttpError('invalid_request', 'A creator can withdraw a challenge, not report it.');
    }
    await manager.insert(ChallengeReportEntity, { challengeId, userId, createdAt: clock.getNow() });
    return challenge;
  });
}

/** Hides the challenge from the user, and tells the operator once. */
export async function reportChallenge(
  dependencies: Dependencies,
  userId: string,
  challengeId: string,
): Promise<void> {
  const challenge = await storeReport(dependencies, userId, challengeId);
  if (challenge) {
    await notifyOperator(dependencies, {
      subject: 'A Moonlap challenge was reported',
      text: [
        `Id: ${challenge.id}`,
        `Participants: ${challenge.participants}`,
        `Title: ${challenge.icon} ${challenge.title}`,
      ].join('\n'),
    });
  }
}
