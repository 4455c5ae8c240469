export * from './breathing';
export * from './meditationSounds';
export * from './meditationTimer';
