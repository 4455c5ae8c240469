import type { ThemeId } from '@moonlap/api-client';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES, type Palette } from '../../theme';

/** A miniature screen in the theme's colours. System shows half of Light and half of Dark. */
export function ThemePreview({ themeId }: { themeId: ThemeId }): ReactElement {
  if (themeId !== 'system') {
    return <MiniatureScreen palette={PALETTES[themeId]} />;
  }
  return (
    <>
      <MiniatureScreen palette={PALETTES.light} />
      <View style={styles.rightHalf}>
        <View style={styles.fullWidth}>
          <MiniatureScreen palette={PALETTES.dark} />
        </View>
      </View>
    </>
  );
}

function MiniatureScreen({ palette }: { palette: Palette }): ReactElement {
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      <LinearGradient
        colors={[palette.gradientStart, palette.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      />
      <View style={[styles.row, { backgroundColor: palette.surfaceMuted }]}>
        <View style={[styles.dot, { backgroundColor: palette.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 4, padding: 7 },
  card: { flex: 3, borderRadius: 6 },
  row: {
    flex: 2,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 4,
    borderRadius: 6,
  },
  dot: { width: 7, height: 7, borderRadius: 4 },
  rightHalf: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: '50%',
    overflow: 'hidden',
  },
  fullWidth: { position: 'absolute', top: 0, bottom: 0, right: 0, width: '200%' },
});
