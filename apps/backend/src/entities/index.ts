import { ChallengeEntity } from './challenge.entity.js';
import { ChallengeParticipantEntity } from './challengeParticipant.entity.js';
import { ChallengeReportEntity } from './challengeReport.entity.js';
import { FeedbackEntity } from './feedback.entity.js';
import { PasskeyEntity } from './passkey.entity.js';
import { PasskeyCeremonyEntity } from './passkeyCeremony.entity.js';
import { PremiumPeriodEntity } from './premiumPeriod.entity.js';
import { RateLimitEntity } from './rateLimit.entity.js';
import { SessionEntity } from './session.entity.js';
import { SignInCodeEntity } from './signInCode.entity.js';
import { syncedEntities } from './synced/index.js';
import { UserEntity } from './user.entity.js';

export const entities = [
  UserEntity,
  SessionEntity,
  SignInCodeEntity,
  PasskeyEntity,
  PasskeyCeremonyEntity,
  PremiumPeriodEntity,
  FeedbackEntity,
  RateLimitEntity,
  ChallengeEntity,
  ChallengeParticipantEntity,
  ChallengeReportEntity,
  ...syncedEntities,
];
