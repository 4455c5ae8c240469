import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import {
  useOverlayStore,
  type DialogRequest,
  type PaywallReason,
  type ToastRequest,
} from './overlayStore';

export interface Overlays {
  showToast(request: ToastRequest): void;
  /** Resolves to true when the user confirms. */
  showDialog(request: DialogRequest): Promise<boolean>;
  /** Resolves to true when the account became premium, so that the caller can finish its action. */
  showPaywall(reason: PaywallReason): Promise<boolean>;
  showCelebration(): void;
}

export const DISCARD_DRAFT_DIALOG: DialogRequest = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep editing',
  isDestructive: true,
};

export function useOverlays(): Overlays {
  const store = useOverlayStore();

  return useMemo(() => {
    /** Returns a function that clears the overlay before it resolves the caller's promise. */
    function buildResolver(
      overlay: 'dialog' | 'paywall',
      resolve: (result: boolean) => void,
    ): (result: boolean) => void {
      Keyboard.dismiss();
      store.getState()[overlay]?.resolve(false);
      return (result) => {
        store.setState({ [overlay]: null });
        resolve(result);
      };
    }

    return {
      showToast: (request) =>
        store.setState(({ toast }) => ({ toast: { ...request, key: (toast?.key ?? 0) + 1 } })),
      showDialog: (request) =>
        new Promise((resolve) =>
          store.setState({ dialog: { ...request, resolve: buildResolver('dialog', resolve) } }),
        ),
      showPaywall: (reason) =>
        new Promise((resolve) =>
          store.setState({ paywall: { reason, resolve: buildResolver('paywall', resolve) } }),
        ),
      showCelebration: () =>
        store.setState(({ celebrationKey }) => ({ celebrationKey: (celebrationKey ?? 0) + 1 })),
    };
  }, [store]);
}
