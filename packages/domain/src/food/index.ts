export * from './amounts';
export * from './foodLog';
export * from './scanItems';
