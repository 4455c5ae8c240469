export * from './themeChoice';
