import { MINUTES_PER_HOUR } from '../common';
import type { WaterPreferences } from './waterSettings';

export type QuietHours = Pick<WaterPreferences, 'quietStart' | 'quietEnd'>;

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function parseMinuteOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * MINUTES_PER_HOUR + Number(timeOfDay.slice(3));
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Equal times mean that there are no quiet hours. */
export function hasQuietHours({ quietStart, quietEnd }: QuietHours): boolean {
  return quietStart !== quietEnd;
}

/** Quiet hours include their start, exclude their end, and may cross midnight. */
export function isQuietTime({ quietStart, quietEnd }: QuietHours, timeOfDay: string): boolean {
  return quietStart <= quietEnd
    ? timeOfDay >= quietStart && timeOfDay < quietEnd
    : timeOfDay >= quietStart || timeOfDay < quietEnd;
}

/** Returns the reminder times (`HH:mm`) of one day, starting with the end of quiet hours. */
export function listWaterReminderTimes(
  settings: QuietHours & Pick<WaterPreferences, 'intervalHours'>,
): string[] {
  const firstMinute = parseMinuteOfDay(settings.quietEnd);
  const intervalMinutes = settings.intervalHours * MINUTES_PER_HOUR;
  return Array.from({ length: Math.ceil(MINUTES_PER_DAY / intervalMinutes) }, (_, index) =>
    formatMinuteOfDay((firstMinute + index * intervalMinutes) % MINUTES_PER_DAY),
  ).filter((timeOfDay) => !isQuietTime(settings, timeOfDay));
}
