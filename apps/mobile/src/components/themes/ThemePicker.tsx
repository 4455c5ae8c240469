import { getThemeAvailability, listOfferedThemes } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelectTheme } from '../../hooks/themes/useSelectTheme';
import { useThemeChoice } from '../../hooks/themes/useThemeChoice';
import { SPACING } from '../../theme';
import { AppText, Card, SectionHeader } from '../common';
import { THEME_NAMES, ThemeOption } from './ThemeOption';

const MIN_COLUMN_WIDTH = 62;

/** The screen's and the card's padding, less the grid's negative margin. */
const HORIZONTAL_INSET = 4 * SPACING.lg - 2 * SPACING.xs;

const FALLBACK_REASONS = {
  premiumRequired: 'comes back with Premium',
  outOfSeason: 'comes back in its season',
};

export function ThemePicker(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { chosenThemeId, effectiveThemeId, access } = useThemeChoice();
  const selectTheme = useSelectTheme();
  const themeIds = listOfferedThemes(access);
  const chosenAvailability = getThemeAvailability(chosenThemeId, access);
  const doesOneRowFit = themeIds.length * MIN_COLUMN_WIDTH * fontScale <= width - HORIZONTAL_INSET;
  const columnPercent = 99.9 / (doesOneRowFit ? themeIds.length : Math.ceil(themeIds.length / 2));

  return (
    <Card>
      <SectionHeader title="Theme" />
      <View role="radiogroup" accessibilityLabel="Theme" style={styles.grid}>
        {themeIds.map((themeId) => (
          <View key={themeId} style={[styles.column, { width: `${columnPercent}%` }]}>
            <ThemeOption
              themeId={themeId}
              isSelected={themeId === effectiveThemeId}
              isLocked={getThemeAvailability(themeId, access) === 'premiumRequired'}
              onPress={() => selectTheme(themeId)}
            />
          </View>
        ))}
      </View>
      {chosenAvailability !== 'available' && (
        <AppText variant="caption" colour="textSecondary">
          Your {THEME_NAMES[chosenThemeId]} theme {FALLBACK_REASONS[chosenAvailability]}. Until
          then, Moonlap follows your phone.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  column: { paddingHorizontal: SPACING.xs },
});
