import { ApiError, hasErrorCode } from '@moonlap/api-client';
import { useEffect, useEffectEvent } from 'react';
import { useLocalValue } from '../data/useLocalValue';
import { useSyncTask } from '../data/useSyncTask';
import { useUser } from '../data/useUser';
import { useServices } from '../useServices';
import { ANSWERED_RECEIPT, usePurchaseVerification } from './usePurchaseVerification';

/**
 * Sends the store's running purchase until the server has answered for it. That covers renewals,
 * and a purchase whose verification was cut off by the network or by the end of the process.
 */
export function usePurchaseSync(): void {
  const { billing, crashReporter } = useServices();
  const { id: userId } = useUser();
  const verifyPurchase = usePurchaseVerification();
  const [answeredReceipt, setAnsweredReceipt] = useLocalValue(ANSWERED_RECEIPT);

  async function sendActivePurchase(): Promise<void> {
    const { activePurchase } = await billing.getStatus(userId);
    if (!activePurchase || activePurchase.receipt === answeredReceipt) {
      return;
    }
    try {
      await verifyPurchase(activePurchase);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_purchase')) {
        setAnsweredReceipt(activePurchase.receipt);
      } else if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  }

  useSyncTask(sendActivePurchase);

  // The sync at launch can end before the task is registered.
  const sendAtMount = useEffectEvent(() =>
    sendActivePurchase().catch((error: unknown) => crashReporter.reportError(error)),
  );
  useEffect(() => void sendAtMount(), []);
}
