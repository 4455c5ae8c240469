import type { Sphere } from '@moonlap/api-client';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;
export const RADIUS = { control: 14, card: 20, largeCard: 24, sheet: 28, round: 999 } as const;
export const MIN_TARGET_SIZE = 44;

export const SPHERE_COLOURS: Record<Sphere, string> = {
  drive: '#FF7A59',
  foundation: '#7C74FF',
  joy: '#22C3A6',
};

/** Foundation's own colour is too close to the gradient to be seen on it. */
export const SPHERE_COLOURS_ON_GRADIENT: Record<Sphere, string> = {
  ...SPHERE_COLOURS,
  foundation: '#C9C5FF',
};

/** For icons and charts, never for text. */
export const ACCENT_COLOURS = {
  water: '#2E9BF0',
  flame: '#F2820C',
  gold: '#D9A406',
  calm: SPHERE_COLOURS.joy,
  food: SPHERE_COLOURS.drive,
} as const;

export const HABIT_COLOURS = [
  { name: 'Indigo', value: '#6C63FF' },
  { name: 'Rose', value: '#F2557A' },
  { name: 'Orange', value: '#F2820C' },
  { name: 'Gold', value: '#D9A406' },
  { name: 'Green', value: '#22A565' },
  { name: 'Teal', value: '#14A89A' },
  { name: 'Sky', value: '#2E9BF0' },
  { name: 'Purple', value: '#A855F7' },
  { name: 'Red', value: '#EF4444' },
  { name: 'Blue', value: '#3B6FF6' },
  { name: 'Magenta', value: '#D6409F' },
  { name: 'Slate', value: '#64748B' },
] as const;

/** Colours that are the same in every theme. */
export const FIXED_COLOURS = {
  white: '#FFFFFF',
  black: '#000000',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#F1F0FF',
  trackOnGradient: 'rgba(255, 255, 255, 0.22)',
  backdrop: 'rgba(8, 8, 20, 0.55)',
  shadow: 'rgba(16, 16, 40, 0.16)',
} as const;
