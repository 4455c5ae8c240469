import type { SyncFailure } from '../sync/syncFailure';

export type SessionState =
  | { status: 'loading' }
  | {
      status: 'signedOut';
      /** True when the server ended the session, not the user. */
      hasExpired: boolean;
      /** The address of the account whose data is still on the phone, if any. */
      lastEmail: string | null;
      /** Set once `clearAccount` has finished, until the next sign-in or launch. */
      isAccountDeleted?: true;
    }
  | { status: 'firstSync'; /** From 0 to 1. */ progress: number; error: SyncFailure | null }
  | {
      status: 'storageError';
      /** `newerFormat`: a later version of the app wrote the data. Nothing is changed in either case. */
      reason: 'unreadable' | 'newerFormat';
    }
  | { status: 'ready' };

export type SignOutResult =
  | { status: 'signedOut' }
  /** The session continues, because changes could not be sent. */
  | { status: 'unsentChanges'; pendingCount: number }
  /** The session continues, because the last push left a notice that the user has not seen. */
  | { status: 'refusedChanges' };

export interface SignOutOptions {
  /** Signs out without sending. Unsent changes stay on the phone for the account's next sign-in. */
  keepUnsentChanges?: boolean;
}
