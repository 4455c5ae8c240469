import type { z } from 'zod';
import { CheckInEntity } from '../../entities/synced/checkIn.entity.js';
import { CheckInNoteEntity } from '../../entities/synced/checkInNote.entity.js';
import { EnergyLogEntity } from '../../entities/synced/energyLog.entity.js';
import { FoodEntryEntity } from '../../entities/synced/foodEntry.entity.js';
import { HabitEntity } from '../../entities/synced/habit.entity.js';
import { HabitOrderEntity } from '../../entities/synced/habitOrder.entity.js';
import { NutritionTargetEntity } from '../../entities/synced/nutritionTarget.entity.js';
import { ReflectionEntity } from '../../entities/synced/reflection.entity.js';
import { ReflectionExportEntity } from '../../entities/synced/reflectionExport.entity.js';
import { SprintEntity } from '../../entities/synced/sprint.entity.js';
import { ThemeChoiceEntity } from '../../entities/synced/themeChoice.entity.js';
import { WaterDayEntity } from '../../entities/synced/waterDay.entity.js';
import { WaterSettingsEntity } from '../../entities/synced/waterSettings.entity.js';
import { WeightEntryEntity } from '../../entities/synced/weightEntry.entity.js';
import type { CollectionName, recordSchemas } from '../../validators/sync.validator.js';
import { loadCheckInRule } from './checkInRule.js';
import { getHabitSortKey, loadHabitRule } from './habitRule.js';
import { getSprintSortKey, loadSprintRule } from './sprintRule.js';
import type { Collection, CollectionDefinition } from './types.js';

type CollectionDefinitions = {
  [Name in CollectionName]: CollectionDefinition<z.infer<(typeof recordSchemas)[Name]>>;
};

const habitByIdPrefix = { name: 'habits', getId: (id: string) => id.split(':')[0] } as const;
const sprintBySameId = { name: 'sprints', getId: (id: string) => id } as const;

/** A push applies the collections in this order, so parents stand before their children. */
const definitions: CollectionDefinitions = {
  habits: {
    entity: HabitEntity,
    quota: 5_000,
    isDeletionFinal: true,
    getSortKey: getHabitSortKey,
    loadRule: loadHabitRule,
  },
  checkIns: {
    entity: CheckInEntity,
    quota: 1_000_000,
    parent: habitByIdPrefix,
    loadRule: loadCheckInRule,
  },
  checkInNotes: { entity: CheckInNoteEntity, quota: 200_000, parent: habitByIdPrefix },
  habitOrders: { entity: HabitOrderEntity, quota: 1 },
  sprints: {
    entity: SprintEntity,
    quota: 2_000,
    getSortKey: getSprintSortKey,
    loadRule: loadSprintRule,
  },
  energyLogs: {
    entity: EnergyLogEntity,
    quota: 100_000,
    parent: { name: 'sprints', getId: (_id, energyLog) => energyLog?.sprintId },
  },
  reflections: { entity: ReflectionEntity, quota: 2_000, parent: sprintBySameId },
  reflectionExports: { entity: ReflectionExportEntity, quota: 2_000, parent: sprintBySameId },
  waterDays: { entity: WaterDayEntity, quota: 40_000 },
  waterSettings: { entity: WaterSettingsEntity, quota: 1 },
  weightEntries: { entity: WeightEntryEntity, quota: 40_000 },
  nutritionTargets: { entity: NutritionTargetEntity, quota: 1 },
  foodEntries: { entity: FoodEntryEntity, quota: 200_000 },
  themeChoices: { entity: ThemeChoiceEntity, quota: 1 },
};

export const collectionsByName = Object.fromEntries(
  Object.entries(definitions).map(([name, definition]) => [name, { name, ...definition }]),
) as Record<CollectionName, Collection>;

export const collections = Object.values(collectionsByName);
