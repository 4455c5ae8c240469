/** The server has no user's time zone, so its date arithmetic is in UTC. */
export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;

export function addMilliseconds(timestamp: string, milliseconds: number): string {
  return new Date(Date.parse(timestamp) + milliseconds).toISOString();
}

export function getUtcDate(timestamp: string): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(addMilliseconds(date, dayCount * DAY_MS));
}

/** Returns the earliest date that any time zone has at `timestamp`. */
export function getEarliestLocalDate(timestamp: string): string {
  return getUtcDate(addMilliseconds(timestamp, MIN_UTC_OFFSET_HOURS * HOUR_MS));
}

/** Returns the latest date that any time zone has at `timestamp`. */
export function getLatestLocalDate(timestamp: string): string {
  return getUtcDate(addMilliseconds(timestamp, MAX_UTC_OFFSET_HOURS * HOUR_MS));
}

/** Returns the range of dates that a client may give as its `today`. */
export function getTodayRange(now: string): { minDate: string; maxDate: string } {
  const utcDate = getUtcDate(now);
  return { minDate: addDays(utcDate, -1), maxDate: addDays(utcDate, 1) };
}
