import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { ApiError, convertRequestError } from './apiError';
import type * as Api from './schema';

const REQUEST_TIMEOUT_MS = 20_000;
const NO_CONTENT_STATUS = 204;

type ChallengeListQuery = Api.operations['listChallenges']['parameters']['query'];

export interface ApiClient {
  getConfig(): Promise<Api.RemoteConfig>;
  requestCode(body: Api.CodeRequest): Promise<void>;
  verifyCode(body: Api.VerifyRequest): Promise<Api.Session>;
  startPasskeySignIn(): Promise<Api.PasskeyCeremony>;
  finishPasskeySignIn(body: Api.PasskeySignInRequest): Promise<Api.Session>;
  revokeSession(): Promise<void>;
  listPasskeys(): Promise<Api.PasskeyList>;
  startPasskeyRegistration(): Promise<Api.PasskeyCeremony>;
  finishPasskeyRegistration(body: Api.PasskeyRegistrationRequest): Promise<Api.Passkey>;
  deletePasskey(id: string): Promise<void>;
  getAccount(): Promise<Api.User>;
  deleteAccount(): Promise<void>;
  verifyPurchase(body: Api.PurchaseRequest): Promise<Api.User>;
  pullChanges(cursor: number): Promise<Api.PullResponse>;
  pushChanges(body: Api.PushRequest): Promise<Api.PushResponse>;
  listChallenges(query: ChallengeListQuery): Promise<Api.ChallengePage>;
  createChallenge(body: Api.CreateChallengeRequest): Promise<Api.Challenge>;
  withdrawChallenge(id: string): Promise<void>;
  joinChallenge(id: string, body: Api.JoinChallengeRequest): Promise<Api.JoinChallengeResponse>;
  reportChallenge(id: string): Promise<void>;
  scanFood(form: FormData, signal: AbortSignal): Promise<Api.FoodScan>;
  sendFeedback(body: Api.FeedbackRequest): Promise<void>;
}

export interface ApiSession {
  token: string;
  /** Aborts every request of the session. */
  signal?: AbortSignal;
  onUnauthorized?(): void;
}

/** Returns a client whose methods reject with `ApiError`. Without `session`, only public routes work. */
export function createApiClient(httpClient: AxiosInstance, session?: ApiSession): ApiClient {
  async function sendRequest<Body>(
    method: string,
    url: string,
    config: AxiosRequestConfig = {},
  ): Promise<Body> {
    try {
      const { status, data } = await httpClient.request<Body>({
        method,
        url,
        timeout: REQUEST_TIMEOUT_MS,
        signal: session?.signal,
        ...config,
        headers: {
          ...config.headers,
          ...(session && { Authorization: `Bearer ${session.token}` }),
        },
      });
      if (status !== NO_CONTENT_STATUS && (typeof data !== 'object' || data === null)) {
        throw new ApiError('invalid_response', `${method} ${url} responded without JSON`, status);
      }
      return data;
    } catch (cause) {
      const error = convertRequestError(cause);
      if (error instanceof ApiError && error.code === 'unauthorized') {
        session?.onUnauthorized?.();
      }
      throw error;
    }
  }

  /** Aborts with `signal` or with the session. React Native has no `AbortSignal.any`. */
  async function scanFood(data: FormData, signal: AbortSignal): Promise<Api.FoodScan> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const sourceSignals = [signal, session?.signal];
    sourceSignals.forEach((source) => source?.addEventListener('abort', abortRequest));
    if (sourceSignals.some((source) => source?.aborted)) {
      abortRequest();
    }
    try {
      return await sendRequest('POST', '/food/scan', {
        data,
        signal: controller.signal,
        headers: { 'Content-Type': 'multipart/form-data' },
      });
    } finally {
      sourceSignals.forEach((source) => source?.removeEventListener('abort', abortRequest));
    }
  }

  return {
    getConfig: () => sendRequest('GET', '/config'),
    requestCode: (data) => sendRequest('POST', '/auth/code', { data }),
    verifyCode: (data) => sendRequest('POST', '/auth/verify', { data }),
    startPasskeySignIn: () => sendRequest('POST', '/auth/passkey/options'),
    finishPasskeySignIn: (data) => sendRequest('POST', '/auth/passkey/verify', { data }),
    revokeSession: () => sendRequest('POST', '/auth/sign-out'),
    listPasskeys: () => sendRequest('GET', '/passkeys'),
    startPasskeyRegistration: () => sendRequest('POST', '/passkeys/options'),
    finishPasskeyRegistration: (data) => sendRequest('POST', '/passkeys', { data }),
    deletePasskey: (id) => sendRequest('DELETE', `/passkeys/${id}`),
    getAccount: () => sendRequest('GET', '/account'),
    deleteAccount: () => sendRequest('DELETE', '/account'),
    verifyPurchase: (data) => sendRequest('POST', '/account/purchases', { data }),
    pullChanges: (cursor) => sendRequest('GET', '/sync', { params: { cursor } }),
    pushChanges: (data) => sendRequest('PUT', '/sync', { data }),
    listChallenges: (params) => sendRequest('GET', '/challenges', { params }),
    createChallenge: (data) => sendRequest('POST', '/challenges', { data }),
    withdrawChallenge: (id) => sendRequest('DELETE', `/challenges/${id}`),
    joinChallenge: (id, data) => sendRequest('POST', `/challenges/${id}/join`, { data }),
    reportChallenge: (id) => sendRequest('POST', `/challenges/${id}/report`),
    scanFood,
    sendFeedback: (data) => sendRequest('POST', '/feedback', { data }),
  };
}
