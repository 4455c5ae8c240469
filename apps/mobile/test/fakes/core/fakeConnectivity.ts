import type { Connectivity } from '../../../src/services/connectivity/connectivity';

export interface FakeConnectivity extends Connectivity {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function buildFakeConnectivity(isInitiallyOnline = true): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      [...listeners].forEach((listener) => listener(isOnline));
    },
  };
}
