import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { KATANA_ART_COLOURS as COLOURS } from '../../../theme/artColours';
import { ART_VIEW_BOX } from './artLayout';

const PETAL_PATH = 'M0 0C-3.2-2-3.2-5.6-1.2-7L0-5.8 1.2-7C3.2-5.6 3.2-2 0 0Z';
const PETAL_ANGLES = [0, 72, 144, 216, 288];
const GRIP_INLAY_POSITIONS = [6.5, 12, 17.5, 23, 28.5];

/** A sword before the rising sun, with cherry blossom. */
export function KatanaArt(): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={ART_VIEW_BOX}>
      <Defs>
        <LinearGradient id="katanaSun" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={COLOURS.sunTop} />
          <Stop offset={0.85} stopColor={COLOURS.sunBottom} />
        </LinearGradient>
      </Defs>
      <Circle cx={88} cy={41} r={37} fill="url(#katanaSun)" />
      <Sword />
      <Blossom transform="translate(67 14) rotate(12) scale(0.95)" />
      <Blossom transform="translate(119 52) rotate(-20) scale(0.75)" />
      <G fill={COLOURS.petal}>
        <Path d={PETAL_PATH} transform="translate(82 20) rotate(70) scale(0.75)" />
        <Path d={PETAL_PATH} transform="translate(46 33) rotate(-50) scale(0.7)" opacity={0.8} />
        <Path d={PETAL_PATH} transform="translate(130 39) rotate(35) scale(0.6)" opacity={0.7} />
        <Path d={PETAL_PATH} transform="translate(103 59) rotate(-80) scale(0.6)" opacity={0.8} />
      </G>
    </Svg>
  );
}

/** Drawn along the x axis from the end of the grip, then tilted. */
function Sword(): ReactElement {
  return (
    <G transform="translate(5 58) rotate(-15)">
      <Path d="M36-2.7Q90-2.6 141-13.5Q138.5-9.5 133-7.6Q88 3 36 2.7Z" fill={COLOURS.blade} />
      <Path d="M36-2.7Q90-2.6 141-13.5L134-10.4Q88-0.4 36-0.6Z" fill={COLOURS.bladeSpine} />
      <Rect x={0} y={-3.4} width={34} height={6.8} rx={2} fill={COLOURS.grip} />
      {GRIP_INLAY_POSITIONS.map((x) => (
        <Path key={x} d={`M${x - 1.9} 0l1.9-1.9 1.9 1.9-1.9 1.9Z`} fill={COLOURS.gripInlay} />
      ))}
      <G fill={COLOURS.fittings}>
        <Rect x={-1} y={-3.6} width={3.6} height={7.2} rx={1.5} />
        <Rect x={32.5} y={-7.5} width={3.4} height={15} rx={1.7} />
        <Rect x={35.5} y={-3.1} width={5} height={6.2} rx={0.6} />
      </G>
    </G>
  );
}

function Blossom({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      {PETAL_ANGLES.map((angle) => (
        <Path key={angle} d={PETAL_PATH} transform={`rotate(${angle})`} fill={COLOURS.petal} />
      ))}
      <Circle r={1.5} fill={COLOURS.petalCentre} />
    </G>
  );
}
