import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { applyOpacity, RADIUS } from '../../theme';
import type { SoundColours } from '../../theme/meditationColours';

const MIN_DIAMETER = 180;
const MAX_DIAMETER = 340;
/** The expansion at which the circle stands when it does not follow a breath. */
const RESTING_EXPANSION = 0.3;

/** Each layer's share of the diameter, breathed out and breathed in. */
const LAYER_SCALES = { outerHalo: [0.66, 1], innerHalo: [0.59, 0.85], core: [0.52, 0.7] };

interface GlowingCircleProps {
  colours: SoundColours;
  /** From 0 to 1. Without it the circle rests. */
  expansion?: DerivedValue<number>;
  /** Stands in the centre and keeps its size. */
  children: ReactNode;
}

/** A sphere in two halos, as large as the free space of its column allows. */
export function GlowingCircle({ colours, expansion, children }: GlowingCircleProps): ReactElement {
  const [diameter, setDiameter] = useState(0);

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER))
      }
    >
      <View aria-hidden style={[styles.layer, { width: diameter, height: diameter }]}>
        <Halo
          colour={applyOpacity(colours.glow, 0.08)}
          scales={LAYER_SCALES.outerHalo}
          expansion={expansion}
        />
        <Halo
          colour={applyOpacity(colours.glow, 0.17)}
          scales={LAYER_SCALES.innerHalo}
          expansion={expansion}
        />
        <Core colours={colours} expansion={expansion} />
      </View>
      {children}
    </View>
  );
}

/** With Reduce Motion the halo keeps its size and brightens with the breath. */
function Halo({
  colour,
  scales,
  expansion,
}: {
  colour: string;
  scales: number[];
  expansion?: DerivedValue<number>;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const value = expansion?.get() ?? RESTING_EXPANSION;
    return {
      opacity: isMotionReduced ? value : 1,
      transform: [
        { scale: interpolate(isMotionReduced ? RESTING_EXPANSION : value, [0, 1], scales) },
      ],
    };
  });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colour }, animatedStyle]}
    />
  );
}

function Core({ colours, expansion }: Omit<GlowingCircleProps, 'children'>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const value = expansion && !isMotionReduced ? expansion.get() : RESTING_EXPANSION;
    return { transform: [{ scale: interpolate(value, [0, 1], LAYER_SCALES.core) }] };
  });
  return (
    <Animated.View testID="breathing-circle" style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <RadialGradient
            id="meditationCore"
            cx={30}
            cy={10}
            fx={30}
            fy={10}
            r={95}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colours.glow} />
            <Stop offset={0.42} stopColor={colours.centre} />
            <Stop offset={1} stopColor={colours.shade} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill="url(#meditationCore)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  halo: { borderRadius: RADIUS.round },
});
