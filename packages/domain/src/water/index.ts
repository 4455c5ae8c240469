export * from './quietHours';
export * from './waterDays';
export * from './waterSettings';
