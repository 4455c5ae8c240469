import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

/** Positions are percentages of the screen, clear of its text. */
const STARS = [
  { left: 9, top: 17, size: 2, opacity: 0.55 },
  { left: 24, top: 14, size: 3, opacity: 0.35 },
  { left: 47, top: 15, size: 2, opacity: 0.25 },
  { left: 72, top: 15, size: 2, opacity: 0.5 },
  { left: 89, top: 10, size: 3, opacity: 0.45 },
  { left: 92, top: 22, size: 2, opacity: 0.35 },
  { left: 4, top: 27, size: 2, opacity: 0.25 },
  { left: 7, top: 49, size: 2, opacity: 0.25 },
  { left: 94, top: 47, size: 2, opacity: 0.2 },
] as const;

export const NightSky = memo(function NightSky({ topColour }: { topColour: string }): ReactElement {
  const { colours } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={[topColour, colours.background]}
      locations={[0, 0.85]}
      style={StyleSheet.absoluteFill}
    >
      {STARS.map(({ left, top, size, opacity }) => (
        <View
          key={left}
          style={[
            styles.star,
            {
              left: `${left}%`,
              top: `${top}%`,
              width: size,
              height: size,
              opacity,
              backgroundColor: colours.white,
            },
          ]}
        />
      ))}
    </LinearGradient>
  );
});

const styles = StyleSheet.create({ star: { position: 'absolute', borderRadius: 2 } });
