import type { ThemeId } from '@moonlap/api-client';
import { getEffectiveThemeId, THEME_CHOICE_ID, type ThemeAccess } from '@moonlap/domain';
import { useIsPremium } from '../data/useIsPremium';
import { useOptionalRecord } from '../data/useOptionalRecord';
import { useRemoteConfig } from '../data/useRemoteConfig';

interface ThemeChoiceState {
  chosenThemeId: ThemeId;
  /** `system` while the chosen theme is not available. */
  effectiveThemeId: ThemeId;
  access: ThemeAccess;
}

/** Returns the account's theme choice. While signed out it is `system`. */
export function useThemeChoice(): ThemeChoiceState {
  const chosenThemeId = useOptionalRecord('themeChoices', THEME_CHOICE_ID)?.themeId ?? 'system';
  const access = { isPremium: useIsPremium(), activeThemes: useRemoteConfig().activeThemes };
  return { chosenThemeId, effectiveThemeId: getEffectiveThemeId(chosenThemeId, access), access };
}
