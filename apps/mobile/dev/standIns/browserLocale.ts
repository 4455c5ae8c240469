import type { Locale } from '../../src/services/locale/locale';

const SUNDAY_FIRST_REGION_PATTERN = /-(US|CA|JP|BR|MX|IN|IL)\b/;

export const browserLocale: Locale = {
  getSettings: () => ({
    languageTag: navigator.language,
    firstWeekday: SUNDAY_FIRST_REGION_PATTERN.test(navigator.language) ? 0 : 1,
    uses24HourClock: !new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
  }),
};
