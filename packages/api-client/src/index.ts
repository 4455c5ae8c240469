export * from './apiClient';
export * from './apiError';
export type * from './records';
export type * from './schema';
