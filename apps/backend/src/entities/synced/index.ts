import { CheckInEntity } from './checkIn.entity.js';
import { CheckInNoteEntity } from './checkInNote.entity.js';
import { EnergyLogEntity } from './energyLog.entity.js';
import { FoodEntryEntity } from './foodEntry.entity.js';
import { HabitEntity } from './habit.entity.js';
import { HabitOrderEntity } from './habitOrder.entity.js';
import { NutritionTargetEntity } from './nutritionTarget.entity.js';
import { ReflectionEntity } from './reflection.entity.js';
import { ReflectionExportEntity } from './reflectionExport.entity.js';
import { SprintEntity } from './sprint.entity.js';
import { ThemeChoiceEntity } from './themeChoice.entity.js';
import { WaterDayEntity } from './waterDay.entity.js';
import { WaterSettingsEntity } from './waterSettings.entity.js';
import { WeightEntryEntity } from './weightEntry.entity.js';

export const syncedEntities = [
  HabitEntity,
  CheckInEntity,
  CheckInNoteEntity,
  HabitOrderEntity,
  SprintEntity,
  EnergyLogEntity,
  ReflectionEntity,
  ReflectionExportEntity,
  WaterDayEntity,
  WaterSettingsEntity,
  WeightEntryEntity,
  NutritionTargetEntity,
  FoodEntryEntity,
  ThemeChoiceEntity,
];
