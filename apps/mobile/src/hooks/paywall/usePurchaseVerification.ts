import type { User } from '@moonlap/api-client';
import { getLocalDate, getReadOnlyHabits, pauseReadOnlyDays } from '@moonlap/domain';
import { z } from 'zod';
import type { Purchase } from '../../services/billing/billing';
import { defineLocalValue } from '../data/useLocalValue';
import { useAccount } from '../data/useAccount';
import { useUpdateUser } from '../data/useUpdateUser';
import { usePlanContext } from '../habits/usePlanContext';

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
  const plan = usePlanContext();

  /** Records the days between a lapse and `purchase` as a pause, so that they count as no miss. */
  function pauseLapsedDays(purchase: Purchase, lapsedAt: string | null): void {
    const habits = records.getRecords('habits');
    const readOnlyHabits = getReadOnlyHabits(habits, plan, lapsedAt);
    const purchaseDate = getLocalDate(new Date(purchase.purchasedAt));
    for (const habit of pauseReadOnlyDays(
      habits,
      readOnlyHabits,
      records.getAllCheckInDates(),
      purchaseDate,
    )) {
      records.saveRecord('habits', habit);
    }
  }

  return async function verifyPurchase(purchase) {
    const { premiumUntil } = user.getState();
    await records.loadHistory();
    const verifiedUser = await api.verifyPurchase({ receipt: purchase.receipt });
    database.values.setValue(ANSWERED_RECEIPT, purchase.receipt);
    if (verifiedUser.isPremium) {
      pauseLapsedDays(purchase, premiumUntil);
    }
    updateUser(verifiedUser);
    return verifiedUser;
  };
}
