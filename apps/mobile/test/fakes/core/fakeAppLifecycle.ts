import type { AppLifecycle } from '../../../src/services/appLifecycle/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function buildFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground: (isForeground) => [...listeners].forEach((listener) => listener(isForeground)),
  };
}
