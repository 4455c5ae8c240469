import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PurchaseState } from '../../hooks/paywall/usePurchase';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import type { Plan } from '../../services/billing/billing';
import { SPACING } from '../../theme';
import { AppText, Button } from '../common';
import { PlanCard } from './PlanCard';
import { PurchaseProblem } from './PurchaseProblem';

interface PurchaseFormProps {
  plans: Plan[];
  purchase: PurchaseState;
  onClose(): void;
}

export function PurchaseForm({ plans, purchase, onClose }: PurchaseFormProps): ReactElement {
  const isCompact = useIsCompact();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const monthlyPrice = plans.find(({ period }) => period === 'month')?.price;
  const { pendingType, problem, buyPlan, restorePurchase } = purchase;

  return (
    <>
      <View
        role="radiogroup"
        accessibilityLabel="Plan"
        style={[styles.plans, !isCompact && styles.row]}
      >
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            monthlyPrice={monthlyPrice}
            isSelected={plan === selectedPlan}
            onSelect={() => setSelectedId(plan.id)}
            style={!isCompact && styles.column}
          />
        ))}
      </View>
      <PurchaseProblem problem={problem} />
      {selectedPlan && (
        <View style={styles.purchase}>
          <Button
            title="Get Premium"
            isLoading={pendingType === 'buy'}
            isDisabled={pendingType === 'restore'}
            onPress={() => buyPlan(selectedPlan.id)}
          />
          <AppText variant="caption" colour="textSecondary" align="center">
            Renews at {selectedPlan.priceText} a {selectedPlan.period} until you cancel in your app
            store, at least a day before it renews.
          </AppText>
        </View>
      )}
      <View style={styles.links}>
        <Button title="Not now" variant="text" size="small" onPress={onClose} />
        <Button
          title="Restore purchase"
          variant="text"
          size="small"
          isLoading={pendingType === 'restore'}
          isDisabled={pendingType === 'buy'}
          onPress={restorePurchase}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  purchase: { gap: SPACING.sm + 2 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.lg,
    marginVertical: -SPACING.md,
  },
});
