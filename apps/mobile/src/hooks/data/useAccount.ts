import { useState } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../../session/account';
import { useSessionManager } from './useSessionManager';

export function useOptionalAccount(): Account | null {
  return useStore(useSessionManager().state, (state) => state.account);
}

/** Keeps returning an ended session's account, because its screens may render before they unmount. */
export function useAccount(): Account {
  const currentAccount = useOptionalAccount();
  const [lastAccount, setLastAccount] = useState(currentAccount);
  if (currentAccount && currentAccount !== lastAccount) {
    setLastAccount(currentAccount);
  }
  const account = currentAccount ?? lastAccount;
  if (!account) {
    throw new Error('useAccount requires a component that mounted during a session');
  }
  return account;
}
