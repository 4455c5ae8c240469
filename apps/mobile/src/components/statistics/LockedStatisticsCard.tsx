import { ACTIVITY_LEVELS, DAYS_PER_WEEK, PREMIUM_TREND_WEEK_COUNT } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChartWidth } from '../../hooks/charts/useChartWidth';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText, Icon, SectionHeader, TouchableCard } from '../common';
import { ActivityGrid } from './ActivityGrid';

const DESCRIPTION = 'See your perfect days, a six-month calendar and 26 weeks of your trend.';

/** Regular diagonal bands, which cannot be mistaken for the user's own days. */
const PREVIEW_LEVELS = Array.from(
  { length: PREMIUM_TREND_WEEK_COUNT * DAYS_PER_WEEK },
  (_, index) => {
    const diagonal =
      Math.floor(index / DAYS_PER_WEEK) + DAYS_PER_WEEK - 1 - (index % DAYS_PER_WEEK);
    return ACTIVITY_LEVELS[
      Math.floor((diagonal / (PREMIUM_TREND_WEEK_COUNT + DAYS_PER_WEEK)) * ACTIVITY_LEVELS.length)
    ]!;
  },
);

export function LockedStatisticsCard(): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { showPaywall } = useOverlays();
  const cellSize = useChartWidth() / PREMIUM_TREND_WEEK_COUNT;

  return (
    <TouchableCard
      accessibilityLabel={`Unlock full statistics with Premium. ${DESCRIPTION}`}
      onPress={() => showPaywall('statistics')}
    >
      <SectionHeader title="Full statistics" detail="Preview" />
      <View style={styles.preview}>
        <View style={styles.grid}>
          <ActivityGrid levels={PREVIEW_LEVELS} cellSize={cellSize} />
        </View>
        <View style={styles.badge}>
          <Icon name="lock-closed" size={15} colour={colours.onPrimary} />
          <AppText variant="label" weight="bold" colour="onPrimary" style={styles.badgeText}>
            Unlock with Premium
          </AppText>
        </View>
      </View>
      <AppText variant="label" colour="textSecondary">
        {DESCRIPTION}
      </AppText>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colours) => ({
  preview: { alignItems: 'center', justifyContent: 'center' },
  grid: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
    paddingVertical: SPACING.md - 2,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colours.primary,
    boxShadow: `0 4px 12px ${colours.shadow}`,
  },
  badgeText: { flexShrink: 1 },
}));
