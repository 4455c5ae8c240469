import { useState } from 'react';
import { describeNoticeGroup, groupNotices } from '../../formatting/syncNoticeText';
import { SYNC_NOTICES } from '../../store/syncNotices';
import { useAccount } from '../data/useAccount';
import { useSessionActions } from '../data/useSessionActions';
import type { DialogRequest } from '../ui/overlayStore';
import { useOverlays } from '../ui/useOverlays';
import { useFormatter } from '../useFormatter';

const SIGN_OUT_DIALOG: DialogRequest = {
  title: 'Sign out?',
  message:
    'Everything stays in your account. It’s removed from this phone, and reminders stop until you sign in again.',
  confirmTitle: 'Sign out',
};

const SIGN_OUT_ANYWAY_TITLES = { confirmTitle: 'Sign out anyway', cancelTitle: 'Stay signed in' };

/** `requestSignOut` asks first, and asks again if changes could not be sent or were refused. */
export function useSignOut(): { requestSignOut(): Promise<void>; isSigningOut: boolean } {
  const { database } = useAccount();
  const { signOut } = useSessionActions();
  const { showDialog } = useOverlays();
  const formatter = useFormatter();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function buildUnsentDialog(pendingCount: number): DialogRequest {
    const changes =
      pendingCount > 0 ? formatter.formatCount(pendingCount, 'change') : 'your latest changes';
    return {
      title: 'Not everything is sent yet',
      message: `We couldn’t send ${changes} to your account. If you sign out, your data stays on this phone and is sent when you next sign in here.`,
      ...SIGN_OUT_ANYWAY_TITLES,
    };
  }

  function buildRefusedDialog(): DialogRequest {
    const noticeGroups = groupNotices(database.values.getValue(SYNC_NOTICES));
    return {
      title: 'Before you go',
      message: noticeGroups.map((group) => describeNoticeGroup(group, formatter)).join('\n\n'),
      ...SIGN_OUT_ANYWAY_TITLES,
    };
  }

  async function requestSignOut(): Promise<void> {
    if (isSigningOut || !(await showDialog(SIGN_OUT_DIALOG))) {
      return;
    }
    setIsSigningOut(true);
    const result = await signOut().finally(() => setIsSigningOut(false));
    if (result.status === 'signedOut') {
      return;
    }
    const dialog =
      result.status === 'unsentChanges'
        ? buildUnsentDialog(result.pendingCount)
        : buildRefusedDialog();
    if (await showDialog(dialog)) {
      await signOut({ keepUnsentChanges: true });
    }
  }

  return { requestSignOut, isSigningOut };
}
