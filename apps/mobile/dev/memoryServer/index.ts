export { createMemoryAdapter } from './createMemoryAdapter';
export * from './createMemoryServer';
export type { MemoryRequest, MemoryResponse } from './http';
export { DEFAULT_FOOD_SCAN } from './routes/foodRoutes';
export type { ChallengeSeed, RecordsByCollection, UserSeed } from './testControls';
