export interface LocaleSettings {
  languageTag: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface Locale {
  getSettings(): LocaleSettings;
}
