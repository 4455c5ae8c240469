import type { SyncStatus } from '../hooks/data/useSyncStatus';
import type { SyncFailure } from '../sync/syncFailure';
import type { Formatter } from './formatter';

export interface SyncDescription {
  summary: string;
  explanation: string;
  isUpToDate: boolean;
}

const RETRY_TEXT = 'Your changes are safe on this phone, and Moonlap keeps trying.';

export const SYNC_FAILURE_TEXTS: Record<SyncFailure, Omit<SyncDescription, 'isUpToDate'>> = {
  unreachable: {
    summary: 'Can’t reach Moonlap',
    explanation: `${RETRY_TEXT} If this Wi-Fi has a sign-in page, open that first.`,
  },
  server: { summary: 'Sync is delayed', explanation: `The problem is on our side. ${RETRY_TEXT}` },
  unexpected: { summary: 'Sync is delayed', explanation: RETRY_TEXT },
  clockMismatch: {
    summary: 'Check your phone’s date',
    explanation:
      'Your phone’s date looks wrong, so your changes are waiting here. Set the date to automatic to send them.',
  },
  storage: {
    summary: 'Can’t save to this phone',
    explanation:
      'Moonlap can’t save to this phone right now. Free up some space, and don’t close the app: it keeps trying.',
  },
};

export function describeSyncStatus(
  { isOnline, pendingCount, failure, hasStorageError }: SyncStatus,
  { formatCount }: Formatter,
): SyncDescription {
  const changes = formatCount(pendingCount, 'change');
  if (hasStorageError) {
    return { ...SYNC_FAILURE_TEXTS.storage, isUpToDate: false };
  }
  if (!isOnline) {
    return {
      summary: pendingCount > 0 ? `Offline, ${changes} to send` : 'Offline',
      explanation: 'Your changes are kept on this phone and sent when you’re back online.',
      isUpToDate: false,
    };
  }
  if (failure) {
    return { ...SYNC_FAILURE_TEXTS[failure], isUpToDate: false };
  }
  if (pendingCount > 0) {
    return {
      summary: `Sending ${changes}…`,
      explanation: 'This takes only a moment.',
      isUpToDate: false,
    };
  }
  return {
    summary: 'All changes saved',
    explanation: 'Sign in on any phone to pick up where you left off.',
    isUpToDate: true,
  };
}
