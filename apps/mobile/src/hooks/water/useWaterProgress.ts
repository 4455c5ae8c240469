import { getWaterProgress, type LocalDate, type WaterProgress } from '@moonlap/domain';
import { useRecord } from '../data/useRecord';
import { useToday } from '../data/useToday';
import { useWaterSettings } from './useWaterSettings';

export function useWaterProgress(date: LocalDate): WaterProgress {
  const today = useToday();
  const { goal } = useWaterSettings();
  const waterDay = useRecord('waterDays', date);
  return getWaterProgress({ today, goal, getWaterDay: () => waterDay }, date);
}
