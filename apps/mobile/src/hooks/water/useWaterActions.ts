import type { WaterPreferences } from '@moonlap/domain';
import { AccessibilityInfo } from 'react-native';
import { formatWaterProgress } from '../../formatting/waterText';
import { saveGlasses, saveWaterSettings } from '../../store/waterLog';
import { useGetToday } from '../data/useGetToday';
import { useRecordStore } from '../data/useRecordStore';
import { useServices } from '../useServices';

export interface WaterActions {
  addGlass(): void;
  removeGlass(): void;
  updateSettings(changes: Partial<WaterPreferences>): void;
}

export function useWaterActions(): WaterActions {
  const { haptics } = useServices();
  const store = useRecordStore();
  const getToday = useGetToday();

  function changeGlasses(glassCount: 1 | -1): void {
    const today = getToday();
    const progress = saveGlasses(store, glassCount, { date: today, today });
    if (!progress) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(formatWaterProgress(progress));
    if (glassCount > 0 && progress.glasses === progress.goal) {
      haptics.playSuccess();
    } else {
      haptics.playImpact();
    }
  }

  return {
    addGlass: () => changeGlasses(1),
    removeGlass: () => changeGlasses(-1),
    updateSettings: (changes) => saveWaterSettings(store, changes, getToday()),
  };
}
