import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Plan } from '../../services/billing/billing';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, Touchable } from '../common';

const MONTHS_PER_YEAR = 12;

interface PlanCardProps {
  plan: Plan;
  /** The monthly plan's price, against which a yearly plan shows its saving. */
  monthlyPrice: number | undefined;
  isSelected: boolean;
  onSelect(): void;
  style: StyleProp<ViewStyle>;
}

export function PlanCard({
  plan,
  monthlyPrice,
  isSelected,
  onSelect,
  style,
}: PlanCardProps): ReactElement {
  const styles = useStyles();
  const isYearly = plan.period === 'year';
  const title = isYearly ? 'Yearly' : 'Monthly';
  const savingPercent =
    isYearly && monthlyPrice
      ? Math.round(100 - (100 * plan.price) / (monthlyPrice * MONTHS_PER_YEAR))
      : 0;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${title}, ${plan.priceText} a ${plan.period}${savingPercent > 0 ? `, save ${savingPercent}%` : ''}`}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected, style]}
    >
      <View style={styles.titleRow}>
        <AppText weight="bold">{title}</AppText>
        {savingPercent > 0 && (
          <AppText variant="caption" weight="bold" colour="primary">
            Save {savingPercent}%
          </AppText>
        )}
      </View>
      <AppText variant="subtitle">{plan.priceText}</AppText>
      <AppText variant="caption" colour="textSecondary">
        {isYearly ? `${plan.monthlyPriceText} a month` : 'Cancel any time'}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colours.border,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primaryMuted },
  titleRow: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
}));
