import type { z } from 'zod';
import { purchaseRequestSchema, userSchema } from '../validators/account.validator.js';
import {
  codeRequestSchema,
  sessionSchema,
  verifyRequestSchema,
} from '../validators/auth.validator.js';
import {
  challengeListQuerySchema,
  challengePageSchema,
  challengeSchema,
  createChallengeRequestSchema,
  joinChallengeRequestSchema,
  joinChallengeResponseSchema,
} from '../validators/challenge.validator.js';
import { idParamsSchema } from '../validators/common.validator.js';
import { healthSchema, remoteConfigSchema } from '../validators/config.validator.js';
import { feedbackRequestSchema } from '../validators/feedback.validator.js';
import { foodScanRequestSchema, foodScanSchema } from '../validators/food.validator.js';
import {
  passkeyCeremonySchema,
  passkeyListSchema,
  passkeyRegistrationRequestSchema,
  passkeySchema,
  passkeySignInRequestSchema,
} from '../validators/passkey.validator.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../validators/sync.validator.js';

export interface Operation {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  isPublic?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  multipartBody?: z.ZodType;
  /** The body of the 200 response. An operation without one responds with 204. */
  response?: z.ZodType;
}

/** Every route of the API, by operation id. */
export const operations: Record<string, Operation> = {
  getHealth: { method: 'get', path: '/health', isPublic: true, response: healthSchema },
  getConfig: { method: 'get', path: '/config', isPublic: true, response: remoteConfigSchema },
  requestCode: { method: 'post', path: '/auth/code', isPublic: true, body: codeRequestSchema },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    isPublic: true,
    body: verifyRequestSchema,
    response: sessionSchema,
  },
  startPasskeySignIn: {
    method: 'post',
    path: '/auth/passkey/options',
    isPublic: true,
    response: passkeyCeremonySchema,
  },
  finishPasskeySignIn: {
    method: 'post',
    path: '/auth/passkey/verify',
    isPublic: true,
    body: passkeySignInRequestSchema,
    response: sessionSchema,
  },
  revokeSession: { method: 'post', path: '/auth/sign-out' },
  listPasskeys: { method: 'get', path: '/passkeys', response: passkeyListSchema },
  startPasskeyRegistration: {
    method: 'post',
    path: '/passkeys/options',
    response: passkeyCeremonySchema,
  },
  finishPasskeyRegistration: {
    method: 'post',
    path: '/passkeys',
    body: passkeyRegistrationRequestSchema,
    response: passkeySchema,
  },
  deletePasskey: { method: 'delete', path: '/passkeys/{id}', params: idParamsSchema },
  getAccount: { method: 'get', path: '/account', response: userSchema },
  deleteAccount: { method: 'delete', path: '/account' },
  verifyPurchase: {
    method: 'post',
    path: '/account/purchases',
    body: purchaseRequestSchema,
    response: userSchema,
  },
  pullChanges: {
    method: 'get',
    path: '/sync',
    query: pullQuerySchema,
    response: pullResponseSchema,
  },
  pushChanges: {
    method: 'put',
    path: '/sync',
    body: pushRequestSchema,
    response: pushResponseSchema,
  },
  listChallenges: {
    method: 'get',
    path: '/challenges',
    query: challengeListQuerySchema,
    response: challengePageSchema,
  },
  createChallenge: {
    method: 'post',
    path: '/challenges',
    body: createChallengeRequestSchema,
    response: challengeSchema,
  },
  withdrawChallenge: { method: 'delete', path: '/challenges/{id}', params: idParamsSchema },
  joinChallenge: {
    method: 'post',
    path: '/challenges/{id}/join',
    params: idParamsSchema,
    body: joinChallengeRequestSchema,
    response: joinChallengeResponseSchema,
  },
  reportChallenge: { method: 'post', path: '/challenges/{id}/report', params: idParamsSchema },
  scanFood: {
    method: 'post',
    path: '/food/scan',
    multipartBody: foodScanRequestSchema,
    response: foodScanSchema,
  },
  sendFeedback: { method: 'post', path: '/feedback', body: feedbackRequestSchema },
};
