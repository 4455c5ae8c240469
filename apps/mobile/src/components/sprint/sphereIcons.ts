import type { Sphere } from '@moonlap/api-client';
import type { IconName } from '../common';

export const SPHERE_ICONS: Record<Sphere, IconName> = {
  drive: 'rocket',
  foundation: 'layers',
  joy: 'sunny',
};
