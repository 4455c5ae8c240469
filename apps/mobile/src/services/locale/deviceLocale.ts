import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Locale } from './locale';

export const deviceLocale: Locale = {
  getSettings() {
    const [calendar] = getCalendars();
    return {
      languageTag: getLocales()[0].languageTag,
      // expo-localization numbers the weekdays from Sunday = 1.
      firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      uses24HourClock: calendar.uses24hourClock ?? true,
    };
  },
};
