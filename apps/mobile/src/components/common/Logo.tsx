import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLOURS, SPHERE_COLOURS_ON_GRADIENT } from '../../theme';

const ARC_PATH = 'M56.9 6.5A44 44 0 0 1 91.1 65.8';
const CRESCENT_PATH = 'M45.5 33A18 18 0 1 0 67 54.5A15.6 15.6 0 0 1 45.5 33Z';

/** The Moonlap mark, for use on a gradient. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {Object.values(SPHERE_COLOURS_ON_GRADIENT).map((colour, index) => (
        <Path
          key={colour}
          d={ARC_PATH}
          transform={`rotate(${index * 120} 50 50)`}
          stroke={colour}
          strokeWidth={10.5}
          strokeLinecap="round"
          fill="none"
        />
      ))}
      <Path d={CRESCENT_PATH} fill={FIXED_COLOURS.white} />
    </Svg>
  );
}
