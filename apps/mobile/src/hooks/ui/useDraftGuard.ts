import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { DISCARD_DRAFT_DIALOG, useOverlays } from './useOverlays';

/**
 * Asks before a screen with an unsaved draft is left by button, swipe or Android's back button.
 * Returns a function to call once the draft is saved, before navigating away.
 */
export function useDraftGuard(hasDraft: boolean): () => void {
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const isSavedRef = useRef(false);

  usePreventRemove(hasDraft, async ({ data }) => {
    if (isSavedRef.current || (await showDialog(DISCARD_DRAFT_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
