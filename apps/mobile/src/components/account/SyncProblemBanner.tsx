import type { ReactElement } from 'react';
import { describeNoticeGroup, groupNotices } from '../../formatting/syncNoticeText';
import { SYNC_FAILURE_TEXTS } from '../../formatting/syncStatusText';
import { useHasStorageError } from '../../hooks/data/useHasStorageError';
import { useSyncFailure } from '../../hooks/data/useSyncFailure';
import { useSyncNotices } from '../../hooks/data/useSyncNotices';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { Banner } from '../common';

/** Shows the problems that only the user can solve, and the oldest group of unread notices. */
export function SyncProblemBanner(): ReactElement {
  const formatter = useFormatter();
  const hasStorageError = useHasStorageError();
  const failure = useSyncFailure();
  const { notices, dismissNotices } = useSyncNotices();
  const [noticeGroup] = groupNotices(notices);
  const noticeText = noticeGroup && describeNoticeGroup(noticeGroup, formatter);
  useAnnouncement(noticeText);

  return (
    <>
      {(hasStorageError || failure === 'storage') && (
        <Banner
          icon="save-outline"
          tone="danger"
          message={SYNC_FAILURE_TEXTS.storage.explanation}
        />
      )}
      {failure === 'clockMismatch' && (
        <Banner
          icon="time-outline"
          tone="warning"
          message={SYNC_FAILURE_TEXTS.clockMismatch.explanation}
        />
      )}
      {noticeText && (
        <Banner
          icon="information-circle-outline"
          tone="warning"
          message={noticeText}
          action={{
            title: 'Got it',
            onPress: () => dismissNotices(noticeGroup.map(({ id }) => id)),
          }}
        />
      )}
    </>
  );
}
