import type { ThemeId } from '@moonlap/api-client';
import { getThemeAvailability, THEME_CHOICE_ID } from '@moonlap/domain';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';
import { useThemeChoice } from './useThemeChoice';

/** Returns a function that saves a theme choice, after the paywall if the theme needs premium. */
export function useSelectTheme(): (themeId: ThemeId) => Promise<void> {
  const { haptics } = useServices();
  const { saveRecord } = useRecordStore();
  const { showPaywall } = useOverlays();
  const { chosenThemeId, access } = useThemeChoice();

  return async function selectTheme(themeId) {
    const isLocked = getThemeAvailability(themeId, access) === 'premiumRequired';
    if (isLocked && !(await showPaywall('katanaTheme'))) {
      return;
    }
    if (themeId !== chosenThemeId) {
      haptics.playSelection();
      saveRecord('themeChoices', { id: THEME_CHOICE_ID, themeId });
    }
  };
}
