import type { SeasonalThemeId } from '../validators/theme.validator.js';

/** Returns the themes whose season includes the UTC date of `now`. */
export function getSeasonalThemes(now: Date): SeasonalThemeId[] {
  const monthAndDay = now.toISOString().slice(5, 10);
  if (monthAndDay >= '10-01' && monthAndDay <= '11-07') {
    return ['halloween'];
  }
  if (monthAndDay >= '12-01' || monthAndDay < '03-01') {
    return ['winter'];
  }
  return [];
}
