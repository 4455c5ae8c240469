import type { Sphere } from '@moonlap/api-client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPHERE_COLOURS } from '../../theme';

export function SphereDot({ sphere, size = 10 }: { sphere: Sphere; size?: number }): ReactElement {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.round,
        backgroundColor: SPHERE_COLOURS[sphere],
      }}
    />
  );
}
