import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

export interface ToastRequest {
  message: string;
  action?: { title: string; onPress(): void };
}

export interface DialogRequest {
  title: string;
  message: string;
  confirmTitle: string;
  /** Null leaves only the confirming button. */
  cancelTitle?: string | null;
  isDestructive?: boolean;
}

export type PaywallReason =
  'habitLimit' | 'backdating' | 'statistics' | 'foodScanner' | 'katanaTheme' | 'upgrade';

export interface OverlayState {
  toast: (ToastRequest & { key: number }) | null;
  dialog: (DialogRequest & { resolve(isConfirmed: boolean): void }) | null;
  paywall: { reason: PaywallReason; resolve(isPremium: boolean): void } | null;
  /** Changes for each celebration; null while none plays. */
  celebrationKey: number | null;
  openSheetCount: number;
  /** The open sheets that hold unsaved input. */
  draftSheetCount: number;
}

const INITIAL_OVERLAY_STATE: OverlayState = {
  toast: null,
  dialog: null,
  paywall: null,
  celebrationKey: null,
  openSheetCount: 0,
  draftSheetCount: 0,
};

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore(() => INITIAL_OVERLAY_STATE);
}

export const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  const store = useContext(OverlayStoreContext);
  if (!store) {
    throw new Error('useOverlayStore must be called inside <App>');
  }
  return store;
}

export function useOverlayState<Value>(selectValue: (state: OverlayState) => Value): Value {
  return useStore(useOverlayStore(), selectValue);
}
