import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';
import { defineLocalValue, useLocalValue } from '../data/useLocalValue';
import { useOverlayState, type DialogRequest } from '../ui/overlayStore';
import { useOverlays } from '../ui/useOverlays';
import { useReminderController } from './useReminderController';
import { useReminderCount } from './useReminderCount';

const HAS_OFFERED_PERMISSION = defineLocalValue({
  key: 'hasOfferedNotificationPermission',
  schema: z.boolean(),
  defaultValue: false,
});

const OFFER_DIALOG: DialogRequest = {
  title: 'Get reminders on this phone?',
  message: 'Moonlap has reminders for you, but needs your permission to send them.',
  confirmTitle: 'Continue',
  cancelTitle: 'Not now',
};

/**
 * Offers the system prompt once, for reminders that were not turned on by hand on this device:
 * those that arrive by sync or import, and the sprint's.
 */
export function usePermissionOffer(): void {
  const controller = useReminderController();
  const { showDialog } = useOverlays();
  const [hasOffered, setHasOffered] = useLocalValue(HAS_OFFERED_PERMISSION);
  const hasReminders = useReminderCount() > 0;
  const isUnanswered = useStore(
    controller.state,
    (state) => state.permission === 'undetermined' && !state.isRequestingPermission,
  );
  const isOverlayOpen = useOverlayState(
    (state) => state.dialog !== null || state.openSheetCount > 0,
  );
  const shouldOffer = hasReminders && isUnanswered && !hasOffered && !isOverlayOpen;

  const offerPermission = useEffectEvent(async () => {
    setHasOffered(true);
    if (await showDialog(OFFER_DIALOG)) {
      await controller.requestPermission();
    }
  });

  useEffect(() => {
    if (shouldOffer) {
      void offerPermission();
    }
  }, [shouldOffer]);
}
