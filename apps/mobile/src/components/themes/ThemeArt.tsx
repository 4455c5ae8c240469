import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, useTheme, type PaletteId } from '../../theme';
import { ART_HEIGHT, ART_WIDTH, getArtScale, HEADER_ACTIONS_WIDTH } from './art/artLayout';
import { HalloweenArt } from './art/HalloweenArt';
import { KatanaArt } from './art/KatanaArt';
import { WinterArt } from './art/WinterArt';

const DRAWINGS: Partial<Record<PaletteId, ComponentType>> = {
  katana: KatanaArt,
  winter: WinterArt,
  halloween: HalloweenArt,
};

/** The theme's drawing, between the title and the buttons of Today. It stands on the card below. */
export function ThemeArt(): ReactElement | null {
  const { id } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const Drawing = DRAWINGS[id];
  const scale = getArtScale(width, fontScale);

  if (!Drawing || scale === 0) {
    return null;
  }
  return (
    <View
      testID={`${id}-art`}
      aria-hidden
      style={[styles.art, { width: ART_WIDTH * scale, height: ART_HEIGHT * scale }]}
    >
      <Drawing />
    </View>
  );
}

const styles = StyleSheet.create({
  art: {
    position: 'absolute',
    right: HEADER_ACTIONS_WIDTH,
    bottom: -SPACING.md,
    pointerEvents: 'none',
  },
});
