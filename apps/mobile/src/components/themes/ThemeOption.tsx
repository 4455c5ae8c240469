import type { ThemeId } from '@moonlap/api-client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText, Icon, Touchable } from '../common';
import { ThemePreview } from './ThemePreview';

export const THEME_NAMES: Record<ThemeId, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  katana: 'Katana',
  winter: 'Winter',
  halloween: 'Halloween',
};

interface ThemeOptionProps {
  themeId: ThemeId;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

export function ThemeOption({
  themeId,
  isSelected,
  isLocked,
  onPress,
}: ThemeOptionProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const name = THEME_NAMES[themeId];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={isLocked ? `${name}, needs Premium` : name}
      onPress={() => onPress()}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.preview}>
          <ThemePreview themeId={themeId} />
        </View>
        {(isSelected || isLocked) && (
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            <Icon
              name={isSelected ? 'checkmark-sharp' : 'lock-closed'}
              size={11}
              colour={isSelected ? colours.onPrimary : colours.surface}
            />
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        colour={isSelected ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  option: { gap: SPACING.xs + 1 },
  ring: { height: 58, borderRadius: RADIUS.control, borderWidth: 2, borderColor: colours.border },
  selectedRing: { borderColor: colours.primary },
  preview: { flex: 1, borderRadius: RADIUS.control - 2, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    top: -8,
    right: -7,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colours.surface,
    backgroundColor: colours.textSecondary,
  },
  selectedBadge: { backgroundColor: colours.primary },
  // "Halloween" is wider than a preview in a row of five.
  name: { marginHorizontal: -SPACING.xs },
}));
