import { ApiError, type ApiErrorCode } from '@moonlap/api-client';
import { BillingError } from '../services/billing/billing';
import { PasskeyError, type PasskeyFailure } from '../services/passkeys/passkeys';

export type ErrorTexts = Partial<Record<ApiErrorCode, string>>;

const UNKNOWN_ERROR_TEXT = 'Something went wrong. Please try again.';
const UNREACHABLE_TEXT = 'We couldn’t reach Moonlap. Check your connection and try again.';
const STORAGE_ERROR_TEXT = 'Moonlap couldn’t save to this phone. Free up some space and try again.';
const NO_STORE_TEXT =
  'Premium can’t be bought or restored in this version of Moonlap: no app store is connected.';

const API_ERROR_TEXTS: Record<ApiErrorCode, string> = {
  network_error: UNREACHABLE_TEXT,
  cancelled: UNREACHABLE_TEXT,
  timeout: 'Moonlap is taking too long to answer. Please try again.',
  invalid_response: 'We couldn’t reach Moonlap. If this Wi-Fi has a sign-in page, open that first.',
  invalid_request: 'That didn’t go through. Check what you entered and try again.',
  payload_too_large: 'That’s too large to send.',
  not_found: 'That isn’t available any more.',
  unauthorized: 'Please sign in again.',
  rate_limited: 'That’s too many tries for now. Please try again later.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Moonlap is unavailable for a moment. Please try again soon.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  mail_failed: 'We couldn’t send the e-mail. Check the address, or try again in a few minutes.',
  invalid_passkey: 'That passkey wasn’t accepted. Please try again.',
  invalid_purchase: 'The app store didn’t confirm this purchase.',
  store_not_connected: NO_STORE_TEXT,
  premium_required: 'This needs Premium.',
  habit_limit_reached: 'The free plan holds three habits. Archive one, or get Premium.',
  quota_exceeded: 'Your account has reached its limit for these. Remove some first.',
  clock_mismatch: 'Your phone’s date looks wrong. Set it to automatic and try again.',
  no_food_found: 'No food found',
  scanner_busy: 'The scanner is busy. Please try again in a moment.',
};

const PASSKEY_ERROR_TEXTS: Record<PasskeyFailure, string> = {
  cancelled: 'The passkey request was cancelled.',
  notFound: 'This phone has no passkey for Moonlap.',
  alreadyRegistered: 'This phone already has a passkey for your account.',
  unsupported: 'Passkeys need a screen lock and a password manager on this phone.',
  failed: 'This phone couldn’t finish the passkey request.',
};

/** Returns "40 seconds", "2 minutes" or "5 hours", rounded up. */
export function formatWaitTime(seconds: number): string {
  const formatUnit = (count: number, unit: string): string =>
    `${count} ${unit}${count === 1 ? '' : 's'}`;
  if (seconds < 60) {
    return formatUnit(Math.ceil(seconds), 'second');
  }
  return seconds < 3600
    ? formatUnit(Math.ceil(seconds / 60), 'minute')
    : formatUnit(Math.ceil(seconds / 3600), 'hour');
}

function describeApiError({ code, retryAfterSeconds }: ApiError): string {
  if (code === 'rate_limited' && retryAfterSeconds !== undefined) {
    return `That’s too many tries for now. Try again in ${formatWaitTime(retryAfterSeconds)}.`;
  }
  // A newer server may send a code that this version does not know.
  return API_ERROR_TEXTS[code] ?? UNKNOWN_ERROR_TEXT;
}

/** Returns the user's words for any thrown value. `overrides` replaces the text of API error codes. */
export function describeError(error: unknown, overrides: ErrorTexts = {}): string {
  if (error instanceof ApiError) {
    return overrides[error.code] ?? describeApiError(error);
  }
  if (error instanceof PasskeyError) {
    return PASSKEY_ERROR_TEXTS[error.reason];
  }
  if (error instanceof BillingError) {
    return error.reason === 'notConnected'
      ? NO_STORE_TEXT
      : 'The app store couldn’t complete that. Please try again.';
  }
  return error instanceof Error && error.name === 'StorageError'
    ? STORAGE_ERROR_TEXT
    : UNKNOWN_ERROR_TEXT;
}
