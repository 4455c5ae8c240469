import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { DialogRequest } from '../ui/overlayStore';
import { useOverlays } from '../ui/useOverlays';

const LEAVE_DIALOG: DialogRequest = {
  title: 'Leave this meditation?',
  message:
    'The sound and the timer will stop. To keep them going with the screen off, just lock your phone.',
  confirmTitle: 'Leave',
  cancelTitle: 'Keep meditating',
};

/** Asks before a session is left by button, swipe or Android's back button. */
export function useLeaveConfirmation(isInSession: boolean, stopSession: () => void): void {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();

  usePreventRemove(isInSession, async ({ data }) => {
    if (await showDialog(LEAVE_DIALOG)) {
      stopSession();
      navigation.dispatch(data.action);
    }
  });
}
