import type { SprintFact } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

const FACT_ICONS: Record<SprintFact['kind'], IconName> = {
  completion: 'checkmark-done',
  hardestWeekday: 'calendar',
  hours: 'time',
  perfectDays: 'star',
  strongestHabit: 'trending-up',
  weakestHabit: 'trending-down',
};

interface FactListProps {
  facts: readonly SprintFact[];
  isOnGradient?: boolean;
}

/** The last part of a card, below a divider. */
export function FactList({ facts, isOnGradient }: FactListProps): ReactElement | null {
  const { colours } = useTheme();
  if (facts.length === 0) {
    return null;
  }
  const borderTopColor = isOnGradient ? colours.trackOnGradient : colours.border;
  const iconColour = isOnGradient ? colours.onGradientSecondary : colours.primary;

  return (
    <View style={[styles.list, { borderTopColor }]}>
      {facts.map(({ kind, text }) => (
        <View key={kind} style={styles.row}>
          <Icon name={FACT_ICONS[kind]} size={16} colour={iconColour} />
          <AppText
            variant="label"
            colour={isOnGradient ? 'onGradientSecondary' : 'text'}
            style={styles.text}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
