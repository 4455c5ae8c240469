import type { NutritionTarget } from '@moonlap/api-client';
import { getKcalBreakdown, getTargetWarning } from '@moonlap/domain';
import type { ReactElement } from 'react';
import {
  ACTIVITY_TEXTS,
  formatKcalDifference,
  GOAL_TEXTS,
  TARGET_WARNING_TEXTS,
} from '../../formatting/calculatorText';
import { formatKcal } from '../../formatting/foodText';
import { formatWeight } from '../../formatting/weightText';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import {
  AppText,
  Banner,
  Button,
  FormScreen,
  ListGroup,
  ListRow,
  SectionHeader,
  StackHeader,
} from '../common';
import { TargetCard } from './TargetCard';

interface CalculatorResultProps {
  target: NutritionTarget;
  onRecalculate(): void;
}

export function CalculatorResult({ target, onRecalculate }: CalculatorResultProps): ReactElement {
  const formatter = useFormatter();
  const { restingKcal, activityKcal, goalKcal } = getKcalBreakdown(target);
  const warning = getTargetWarning(target);
  const bodyText = [
    target.sex === 'male' ? 'Male' : 'Female',
    target.age,
    `${target.heightCm} cm`,
    formatWeight(target.weightKg, formatter),
  ].join(' · ');
  useAnnouncement(`Your daily estimate is ${formatKcal(target.kcal, formatter)}.`);

  return (
    <FormScreen
      header={<StackHeader title="Calorie calculator" />}
      footer={<Button title="Recalculate" variant="secondary" onPress={onRecalculate} />}
    >
      <TargetCard target={target} />
      {warning && (
        <Banner icon="medkit-outline" tone="warning" message={TARGET_WARNING_TEXTS[warning]} />
      )}
      <Banner icon="checkmark-circle" tone="primary" message="Saved as your daily targets." />
      <SectionHeader title="How it adds up" />
      <ListGroup>
        <ListRow
          icon="heart-outline"
          title="At rest"
          subtitle={bodyText}
          value={formatKcal(restingKcal, formatter)}
        />
        <ListRow
          icon="walk-outline"
          title="Activity"
          subtitle={ACTIVITY_TEXTS[target.activity].title}
          value={formatKcalDifference(activityKcal, formatter)}
        />
        <ListRow
          icon="flag-outline"
          title="Goal"
          subtitle={GOAL_TEXTS[target.goal].adjustment}
          value={formatKcalDifference(goalKcal, formatter)}
        />
      </ListGroup>
      <AppText variant="caption" colour="textSecondary">
        This is an estimate from the Mifflin–St Jeor formula, not medical advice. Bodies differ, so
        watch your weight for a few weeks and adjust.
      </AppText>
    </FormScreen>
  );
}
