export * from './dates';
export * from './inputLimits';
export * from './numbers';
export * from './text';
