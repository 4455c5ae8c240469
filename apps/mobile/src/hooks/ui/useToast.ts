import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../useServices';
import { useOverlayState, useOverlayStore, type OverlayState } from './overlayStore';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** Reaching the action by swiping through a screen takes much longer than a tap. */
const SCREEN_READER_ACTION_DURATION_MS = 30_000;

/** Returns the current toast, announces it, and dismisses it when its time is up. */
export function useToast(): { toast: OverlayState['toast']; dismissToast(): void } {
  const { systemSettings } = useServices();
  const store = useOverlayStore();
  const toast = useOverlayState((state) => state.toast);
  const [hasScreenReader, setHasScreenReader] = useState(false);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      void systemSettings.isScreenReaderEnabled().then(setHasScreenReader);
    }
  }, [systemSettings, toast]);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const actionDurationMs = hasScreenReader
      ? SCREEN_READER_ACTION_DURATION_MS
      : ACTION_DURATION_MS;
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      toast.action ? actionDurationMs : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hasScreenReader, store, toast]);

  return { toast, dismissToast: () => store.setState({ toast: null }) };
}
