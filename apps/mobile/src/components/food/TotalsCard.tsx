import { NUTRITION_TARGET_ID, type LocalDate } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatKcal, NUTRIENT_LABELS } from '../../formatting/foodText';
import { useRecord } from '../../hooks/data/useRecord';
import { useFoodDay } from '../../hooks/food/useFoodLog';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useFormatter } from '../../hooks/useFormatter';
import { ACCENT_COLOURS, createThemedStyles, SPACING } from '../../theme';
import { MACRO_COLOURS } from '../../theme/macroColours';
import { AppText, Card, ListRow, ProgressBar, ProgressRing } from '../common';

const RING_SIZE = 108;
const MACROS = [
  { name: 'protein', targetName: 'proteinG' },
  { name: 'fat', targetName: 'fatG' },
  { name: 'carbs', targetName: 'carbsG' },
] as const;

function getTargetFraction(value: number, target: number | undefined): number {
  return target === undefined ? 0 : value / Math.max(target, 1);
}

/** The day's energy and macros against the saved targets. */
export function TotalsCard({ date }: { date: LocalDate }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { totals } = useFoodDay(date);
  const target = useRecord('nutritionTargets', NUTRITION_TARGET_ID);

  return (
    <Card>
      <View style={[styles.totals, !isCompact && styles.row]}>
        <KcalRing kcal={totals.kcal} targetKcal={target?.kcal} />
        <View style={[styles.macros, isCompact ? styles.stretched : styles.flexible]}>
          {MACROS.map(({ name, targetName }) => (
            <MacroBar
              key={name}
              label={NUTRIENT_LABELS[name]}
              grams={Math.round(totals[name])}
              targetGrams={target?.[targetName]}
              colour={MACRO_COLOURS[targetName]}
            />
          ))}
        </View>
      </View>
      {target && totals.kcal > target.kcal && (
        <AppText
          variant="label"
          weight="semiBold"
          colour="warning"
          align="center"
          style={[styles.footer, styles.excess]}
        >
          {formatKcal(totals.kcal - target.kcal, formatter)} over your target
        </AppText>
      )}
      {!target && (
        <View style={[styles.footer, styles.targetLink]}>
          <ListRow
            icon="calculator-outline"
            title="Set your daily targets"
            onPress={() => navigation.navigate('Calculator')}
          />
        </View>
      )}
    </Card>
  );
}

function KcalRing({ kcal, targetKcal }: { kcal: number; targetKcal?: number }): ReactElement {
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const targetText = targetKcal === undefined ? null : `of ${formatNumber(targetKcal)}`;
  return (
    <View
      accessible
      accessibilityLabel={[formatNumber(kcal), targetText, 'kcal'].filter(Boolean).join(' ')}
    >
      <ProgressRing
        fraction={getTargetFraction(kcal, targetKcal)}
        size={RING_SIZE}
        strokeWidth={11}
        colour={ACCENT_COLOURS.food}
      >
        <AppText
          variant="subtitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          style={styles.ringText}
        >
          {formatNumber(kcal)}
        </AppText>
        <AppText variant="caption" colour="textSecondary" maxFontSizeMultiplier={1.3}>
          {targetText ?? 'kcal'}
        </AppText>
      </ProgressRing>
    </View>
  );
}

interface MacroBarProps {
  label: string;
  grams: number;
  targetGrams?: number;
  colour: string;
}

function MacroBar({ label, grams, targetGrams, colour }: MacroBarProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const amounts = (targetGrams === undefined ? [grams] : [grams, targetGrams]).map((value) =>
    formatNumber(value),
  );
  const isOverTarget = targetGrams !== undefined && grams > targetGrams;

  return (
    <View
      accessible
      accessibilityLabel={`${label}, ${amounts.join(' of ')} g`}
      style={styles.macro}
    >
      <View style={styles.macroTexts}>
        <AppText variant="caption" weight="bold">
          {label}
        </AppText>
        <AppText
          variant="caption"
          weight={isOverTarget ? 'bold' : 'medium'}
          colour={isOverTarget ? 'warning' : 'textSecondary'}
        >
          {amounts.join(' / ')} g
        </AppText>
      </View>
      <ProgressBar fraction={getTargetFraction(grams, targetGrams)} colour={colour} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  totals: { alignItems: 'center', gap: SPACING.lg + 2 },
  row: { flexDirection: 'row' },
  ringText: { maxWidth: RING_SIZE - 28 },
  macros: { gap: SPACING.sm },
  flexible: { flex: 1 },
  stretched: { alignSelf: 'stretch' },
  macro: { gap: SPACING.xs },
  macroTexts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  footer: { borderTopWidth: 1, borderTopColor: colours.border },
  excess: { paddingTop: SPACING.md, marginBottom: -SPACING.xs },
  targetLink: { marginBottom: 2 - SPACING.lg },
}));
