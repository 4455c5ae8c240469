import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useLoopProgress } from '../../../hooks/themes/useLoopProgress';
import { HALLOWEEN_ART_COLOURS as COLOURS } from '../../../theme/artColours';
import { ART_VIEW_BOX } from './artLayout';

const HOVER_PERIOD_MS = 3200;
const HOVER_DISTANCE = 1.5;

/** The right half of a bat; the left half is its mirror image. */
const BAT_HALF_PATH =
  'M-0.2-2.2L1-2.2 2-4.6 2.6-1.4Q6-1.2 8.5-5.5Q13-3.5 15 1.5Q12-0.5 10.2 2.6Q7.6 0.6 5.8 3.8Q2.8 2.4-0.2 6.5Z';
const BAT_TRANSFORMS = [
  'translate(69 14) rotate(-12) scale(0.95)',
  'translate(97 9) rotate(10) scale(0.62)',
  'translate(22 38) rotate(-8) scale(0.6)',
];

const STARS = [
  { cx: 88, cy: 23, r: 0.9 },
  { cx: 135, cy: 40, r: 0.9 },
  { cx: 45, cy: 28, r: 0.8 },
  { cx: 131, cy: 8, r: 1.1 },
];

/** Carved pumpkins under a crescent moon, with hovering bats. */
export function HalloweenArt(): ReactElement {
  const progress = useLoopProgress(HOVER_PERIOD_MS);
  const hoverStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: HOVER_DISTANCE * Math.sin(2 * Math.PI * progress.get()) }],
  }));

  return (
    <>
      <Svg width="100%" height="100%" viewBox={ART_VIEW_BOX}>
        <Path d="M121 3.5A15.5 15.5 0 1 0 136.5 25A13.2 13.2 0 0 1 121 3.5Z" fill={COLOURS.moon} />
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={COLOURS.moon} opacity={0.7} />
        ))}
        <Pumpkin transform="translate(40 58.5) rotate(-6) scale(0.5)" />
        <Pumpkin transform="translate(105 55.5) rotate(7) scale(0.72)" isCarved />
        <Pumpkin transform="translate(71 51)" isCarved />
      </Svg>
      <Animated.View testID="bats" style={[StyleSheet.absoluteFill, hoverStyle]}>
        <Svg width="100%" height="100%" viewBox={ART_VIEW_BOX}>
          {BAT_TRANSFORMS.map((transform) => (
            <G key={transform} transform={transform} fill={COLOURS.bat}>
              <Path d={BAT_HALF_PATH} />
              <Path d={BAT_HALF_PATH} transform="scale(-1 1)" />
            </G>
          ))}
        </Svg>
      </Animated.View>
    </>
  );
}

function Pumpkin({ transform, isCarved }: { transform: string; isCarved?: boolean }): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-2.5-13Q-2.5-19 1-22L4.5-20Q2-17.5 2.5-13Z" fill={COLOURS.stem} />
      <Ellipse cx={-10} rx={11} ry={14} fill={COLOURS.pumpkinShade} />
      <Ellipse cx={10} rx={11} ry={14} fill={COLOURS.pumpkinShade} />
      <Ellipse cx={-6} rx={10} ry={15} fill={COLOURS.pumpkinMiddle} />
      <Ellipse cx={6} rx={10} ry={15} fill={COLOURS.pumpkinMiddle} />
      <Ellipse cy={0.4} rx={7.5} ry={15} fill={COLOURS.pumpkin} />
      {isCarved && (
        <G fill={COLOURS.carving}>
          <Path d="M-11.5-1.5L-7.5-8-3.5-1.5ZM11.5-1.5L7.5-8 3.5-1.5ZM-1.8 2L0-1 1.8 2Z" />
          <Path d="M-12.5 3Q-9 4.6-6 5L-4.5 7.4-3 5.3Q0 5.5 3 5.3L4.5 7.4 6 5Q9 4.6 12.5 3Q9.5 10.5 1.8 11.3L0 8.8-1.8 11.3Q-9.5 10.5-12.5 3Z" />
        </G>
      )}
    </G>
  );
}
