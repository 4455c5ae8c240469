import { useEffect } from 'react';
import { z } from 'zod';
import type { SessionManager } from '../../session/sessionManager';
import { defineLocalValue, useLocalValue } from '../data/useLocalValue';
import { useServices } from '../useServices';
import { usePasskeyList } from './usePasskeys';

const PASSKEY_OFFER = defineLocalValue({
  key: 'passkeyOffer',
  schema: z.enum(['none', 'due', 'closed']),
  defaultValue: 'none',
});

/** Marks the offer as due for the account that just signed in by code, unless it was made before. */
export function schedulePasskeyOffer(manager: SessionManager): void {
  const { account } = manager.state.getState();
  account?.database.values.setValue(PASSKEY_OFFER, (status) =>
    status === 'none' ? 'due' : status,
  );
}

/** The offer is open while it is due, the device supports passkeys and the account has none. */
export function usePasskeyOffer(): { isOpen: boolean; closeOffer(): void } {
  const { passkeys } = useServices();
  const [status, setStatus] = useLocalValue(PASSKEY_OFFER);
  const isDue = status === 'due' && passkeys.isSupported();
  const passkeyCount = usePasskeyList({ isEnabled: isDue }).data?.length;

  useEffect(() => {
    if (isDue && passkeyCount) {
      setStatus('closed');
    }
  }, [isDue, passkeyCount, setStatus]);

  return { isOpen: isDue && passkeyCount === 0, closeOffer: () => setStatus('closed') };
}
