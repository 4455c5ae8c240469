import type { NutritionTarget } from '@moonlap/api-client';
import { getMacroEnergyFraction } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GOAL_TEXTS } from '../../formatting/calculatorText';
import { formatKcal } from '../../formatting/foodText';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useFormatter } from '../../hooks/useFormatter';
import { RADIUS, SPACING } from '../../theme';
import { MACRO_COLOURS_ON_GRADIENT } from '../../theme/macroColours';
import { AppText, GradientCard } from '../common';

const MACROS = [
  { key: 'proteinG', name: 'Protein' },
  { key: 'fatG', name: 'Fat' },
  { key: 'carbsG', name: 'Carbs' },
] as const;

export function TargetCard({ target }: { target: NutritionTarget }): ReactElement {
  const formatter = useFormatter();
  const isCompact = useIsCompact();

  return (
    <GradientCard style={styles.card}>
      <View>
        <AppText variant="label" colour="onGradientSecondary">
          Your daily estimate
        </AppText>
        <View
          accessible
          accessibilityLabel={formatKcal(target.kcal, formatter)}
          style={styles.kcal}
        >
          <AppText variant="display" colour="onGradient">
            {formatter.formatNumber(target.kcal)}
          </AppText>
          <AppText variant="heading" colour="onGradientSecondary">
            kcal
          </AppText>
        </View>
        <AppText variant="label" colour="onGradientSecondary">
          a day {GOAL_TEXTS[target.goal].purpose}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {MACROS.filter(({ key }) => target[key] > 0).map(({ key }) => (
          <View
            key={key}
            style={[
              styles.segment,
              {
                flex: getMacroEnergyFraction(target, key),
                backgroundColor: MACRO_COLOURS_ON_GRADIENT[key],
              },
            ]}
          />
        ))}
      </View>
      <View style={[styles.macros, isCompact && styles.stacked]}>
        {MACROS.map(({ key, name }) => {
          const grams = `${formatter.formatNumber(target[key])} g`;
          return (
            <View
              key={key}
              accessible
              accessibilityLabel={`${name}, ${grams}`}
              style={isCompact ? styles.macroRow : styles.macro}
            >
              <View style={styles.macroName}>
                <View style={[styles.dot, { backgroundColor: MACRO_COLOURS_ON_GRADIENT[key] }]} />
                <AppText variant="label" colour="onGradientSecondary">
                  {name}
                </AppText>
              </View>
              <AppText variant="subtitle" colour="onGradient">
                {grams}
              </AppText>
            </View>
          );
        })}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl },
  kcal: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm - 2 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 10, borderRadius: RADIUS.round },
  macros: { flexDirection: 'row', gap: SPACING.sm },
  stacked: { flexDirection: 'column' },
  macro: { flex: 1 },
  macroRow: { flexDirection: 'row', justifyContent: 'space-between' },
  macroName: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm - 2 },
  dot: { width: 9, height: 9, borderRadius: RADIUS.round },
});
