export * from './axes';
export * from './entries';
export * from './series';
