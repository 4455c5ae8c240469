import type { Account } from '../session/account';
import type { SessionManager } from '../session/sessionManager';
import { isPremiumAt, userSchema } from '../session/user';
import { parseResponse } from '../sync/responseSchemas';

/** iOS suspends the app 15 seconds after a notification's button is pressed. */
const REFRESH_TIMEOUT_MS = 5_000;

/**
 * Asks the server about a subscription whose stored period has ended, because it may have renewed
 * while the app was closed. Without an answer, the account counts as free.
 */
export async function refreshExpiredPremium(
  manager: SessionManager,
  account: Account,
  now: Date,
): Promise<void> {
  const user = account.user.getState();
  if (!user.isPremium || isPremiumAt(user, now)) {
    return;
  }
  const refresh = account.api
    .getAccount()
    .then((response) => manager.updateUser(parseResponse(userSchema, response)))
    .catch(() => undefined);
  await Promise.race([refresh, new Promise((resolve) => setTimeout(resolve, REFRESH_TIMEOUT_MS))]);
}
