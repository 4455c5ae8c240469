import type { Sphere } from '@moonlap/api-client';

export const SPHERES: readonly Sphere[] = ['drive', 'foundation', 'joy'];

export const SPHERE_NAMES: Record<Sphere, string> = {
  drive: 'Drive',
  foundation: 'Foundation',
  joy: 'Joy',
};

export const SPHERE_DESCRIPTIONS: Record<Sphere, string> = {
  drive: 'Doing it despite reluctance',
  foundation: 'The daily basics',
  joy: 'Rest you owe yourself',
};
