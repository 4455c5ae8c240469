import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { WINTER_ART_COLOURS as COLOURS } from '../../../theme/artColours';
import { ART_VIEW_BOX } from './artLayout';

/** Points on the wire, with the angle at which each bulb hangs. */
const BULBS = [
  { x: 59, y: 4.8, angle: 22 },
  { x: 70, y: 8, angle: 4 },
  { x: 82, y: 7, angle: -14 },
  { x: 95.5, y: 2, angle: 0 },
  { x: 109, y: 7, angle: 14 },
  { x: 121, y: 8, angle: -4 },
  { x: 132, y: 4.8, angle: -22 },
];

/** A fir's three tiers, from the lowest, relative to the foot of its trunk. */
const TIER_TRANSFORMS = [
  'translate(0 -4)',
  'translate(0 -14) scale(0.8)',
  'translate(0 -23.5) scale(0.6)',
];

/** Fir trees in snow, under a string of lights. */
export function WinterArt(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={ART_VIEW_BOX}>
      <Path d="M14 66Q40 54 70 59T138 66Z" fill={COLOURS.snowShadow} />
      <Fir transform="translate(27 64) scale(0.55)" colour={COLOURS.farFir} />
      <Fir transform="translate(46 63) scale(0.8)" colour={COLOURS.middleFir} />
      <Fir transform="translate(71 61) scale(0.75)" colour={COLOURS.farFir} />
      <Fir transform="translate(120 64) scale(0.88)" colour={COLOURS.middleFir} />
      <Fir transform="translate(95.5 64) scale(1.12)" colour={COLOURS.nearFir} />
      <Path
        d="M0-4.5L1.3-1.5 4.4-1.3 2 0.8 2.7 3.9 0 2.2-2.7 3.9-2 0.8-4.4-1.3-1.3-1.5Z"
        transform="translate(95.5 22)"
        fill={COLOURS.star}
      />
      <Path d="M4 66Q30 60 58 63.5Q96 57 140 66Z" fill={COLOURS.snow} />
      <Path
        d="M53 2Q74 14.5 95.5 2Q117 14.5 138 2"
        fill="none"
        stroke={COLOURS.wire}
        strokeWidth={0.9}
        strokeLinecap="round"
      />
      {BULBS.map(({ x, y, angle }, index) => (
        <Bulb
          key={x}
          transform={`translate(${x} ${y}) rotate(${angle})`}
          colour={COLOURS.bulbs[index % COLOURS.bulbs.length]!}
        />
      ))}
    </Svg>
  );
}

function Fir({ transform, colour }: { transform: string; colour: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-2} y={-5} width={4} height={6} fill={COLOURS.trunk} />
      {TIER_TRANSFORMS.map((tierTransform) => (
        <G key={tierTransform} transform={tierTransform}>
          <Path d="M0-21Q6-8 15-1Q0 3-15-1Q-6-8 0-21Z" fill={colour} />
          <Path
            d="M-15-1Q-12-4.5-9-2.4Q-6-4.5-3-1.8Q0-4 3-1.8Q6-4.5 9-2.4Q12-4.5 15-1Q0 3-15-1Z"
            fill={COLOURS.snow}
          />
        </G>
      ))}
    </G>
  );
}

function Bulb({ transform, colour }: { transform: string; colour: string }): ReactElement {
  return (
    <G transform={transform}>
      <Circle cy={5} r={5.2} fill={colour} opacity={0.18} />
      <Ellipse cy={5} rx={2.4} ry={3.3} fill={colour} />
      <Rect x={-1.2} y={-0.2} width={2.4} height={2.4} rx={0.6} fill={COLOURS.wire} />
    </G>
  );
}
