import type { User } from '@moonlap/api-client';
import { getLocalDate } from '@moonlap/domain';
import { z } from 'zod';
import type { Purchase } from '../../services/billing/billing';
import { useAccount } from '../data/useAccount';
import { defineLocalValue } from '../data/useLocalValue';
import { useUpdateUser } from '../data/useUpdateUser';
import { useLapsePause } from './useLapsePause';

/** The last receipt that the server accepted or refused. */
export const ANSWERED_RECEIPT = defineLocalValue<string | null>({
  key: 'answeredReceipt',
  schema: z.string().nullable(),
  defaultValue: null,
});

/** Returns a function that sends a purchase to the server, and stores the user that it answers with. */
export function usePurchaseVerification(): (purchase: Purchase) => Promise<User> {
  const { api, database, records, user } = useAccount();
  const updateUser = useUpdateUser();
  const pauseLapsedDays = useLapsePause();

  return async function verifyPurchase(purchase) {
    const { premiumUntil } = user.getState();
    await records.loadHistory();
    const verifiedUser = await api.verifyPurchase({ receipt: purchase.receipt });
    database.values.setValue(ANSWERED_RECEIPT, purchase.receipt);
    if (verifiedUser.isPremium) {
      pauseLapsedDays(premiumUntil, getLocalDate(new Date(purchase.purchasedAt)));
    }
    updateUser(verifiedUser);
    return verifiedUser;
  };
}
