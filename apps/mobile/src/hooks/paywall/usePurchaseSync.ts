import { hasErrorCode } from '@moonlap/api-client';
import { useLocalValue } from '../data/useLocalValue';
import { useSyncTask } from '../data/useSyncTask';
import { useUser } from '../data/useUser';
import { useServices } from '../useServices';
import { ANSWERED_RECEIPT, usePurchaseVerification } from './usePurchaseVerification';

/**
 * Sends the store's running purchase with each sync until the server has answered for it. That covers
 * renewals, and a purchase whose verification was cut off by the network or the end of the process.
 */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const { id: userId } = useUser();
  const verifyPurchase = usePurchaseVerification();
  const [answeredReceipt, setAnsweredReceipt] = useLocalValue(ANSWERED_RECEIPT);

  useSyncTask(async () => {
    const { activePurchase } = await billing.getStatus(userId);
    if (!activePurchase || activePurchase.receipt === answeredReceipt) {
      return;
    }
    try {
      await verifyPurchase(activePurchase);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_purchase')) {
        throw error;
      }
      setAnsweredReceipt(activePurchase.receipt);
    }
  });
}
