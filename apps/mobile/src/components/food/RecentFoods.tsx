import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatKcal } from '../../formatting/foodText';
import { useFoodActions } from '../../hooks/food/useFoodActions';
import { useRecentFoods } from '../../hooks/food/useFoodLog';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../theme';
import { AppText, IconBadge, SectionHeader, TouchableCard } from '../common';

/** Foods of the last 30 days. A tap adds one to today, without the network. */
export function RecentFoods(): ReactElement | null {
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const entries = useRecentFoods();
  const { repeatEntry } = useFoodActions();
  if (entries.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Add again" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {entries.map((entry) => {
          const amounts = [
            `${formatter.formatNumber(entry.weightGrams, 1)} g`,
            formatKcal(entry.kcal, formatter),
          ];
          return (
            <TouchableCard
              key={entry.id}
              accessibilityLabel={[`Add ${entry.name} again`, ...amounts].join(', ')}
              onPress={() => repeatEntry(entry)}
              style={[styles.food, isCompact && styles.wideFood]}
            >
              <IconBadge icon="add" size={32} />
              <View style={styles.texts}>
                <AppText variant="label" weight="bold" numberOfLines={1}>
                  {entry.name}
                </AppText>
                <AppText variant="caption" colour="textSecondary">
                  {amounts.join(' · ')}
                </AppText>
              </View>
            </TouchableCard>
          );
        })}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  food: {
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm + 2,
    paddingRight: SPACING.lg - 2,
    borderRadius: RADIUS.control + 2,
  },
  wideFood: { maxWidth: 340 },
  texts: { flexShrink: 1 },
});
