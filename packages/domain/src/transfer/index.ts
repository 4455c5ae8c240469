export { buildRecordLists, type RecordLists } from './exportFormat';
export * from './exporting/buildExport';
export * from './importError';
export * from './importFile';
export * from './parsing/parseImport';
export type {
  Adaptation,
  ImportAccount,
  ImportContext,
  ImportPlan,
  PlannedHabit,
} from './planning/importPlan';
export * from './planning/planImport';
export { completeTask, splitIntoChunks, type Task } from './task';
