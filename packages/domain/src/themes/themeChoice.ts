import type { SeasonalThemeId, ThemeChoice, ThemeId } from '@moonlap/api-client';

export const THEME_CHOICE_ID: ThemeChoice['id'] = 'theme-choice';

const THEME_IDS: ThemeId[] = ['system', 'light', 'dark', 'katana', 'winter', 'halloween'];

export interface ThemeAccess {
  isPremium: boolean;
  /** The seasonal themes that the remote configuration lists. */
  activeThemes: readonly SeasonalThemeId[];
}

export type ThemeAvailability = 'available' | 'premiumRequired' | 'outOfSeason';

export function getThemeAvailability(themeId: ThemeId, access: ThemeAccess): ThemeAvailability {
  switch (themeId) {
    case 'katana':
      return access.isPremium ? 'available' : 'premiumRequired';
    case 'winter':
    case 'halloween':
      return access.activeThemes.includes(themeId) ? 'available' : 'outOfSeason';
    default:
      return 'available';
  }
}

/** Returns the themes that the picker shows. A theme that needs premium is among them. */
export function listOfferedThemes(access: ThemeAccess): ThemeId[] {
  return THEME_IDS.filter((themeId) => getThemeAvailability(themeId, access) !== 'outOfSeason');
}

/** Returns `chosenThemeId` while it is available, otherwise `system`. */
export function getEffectiveThemeId(chosenThemeId: ThemeId, access: ThemeAccess): ThemeId {
  return getThemeAvailability(chosenThemeId, access) === 'available' ? chosenThemeId : 'system';
}
