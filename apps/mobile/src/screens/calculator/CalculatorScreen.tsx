import { createNutritionTarget, NUTRITION_TARGET_ID, type NutritionInput } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { CalculatorForm } from '../../components/calculator/CalculatorForm';
import { CalculatorResult } from '../../components/calculator/CalculatorResult';
import { Screen, Skeleton, StackHeader } from '../../components/common';
import { useIsHistoryLoaded } from '../../hooks/data/useIsHistoryLoaded';
import { useRecord } from '../../hooks/data/useRecord';
import { useRecordStore } from '../../hooks/data/useRecordStore';
import { useWeightEntries } from '../../hooks/weight/useWeightEntries';

export function CalculatorScreen(): ReactElement {
  const { saveRecord } = useRecordStore();
  const target = useRecord('nutritionTargets', NUTRITION_TARGET_ID);
  const latestKg = useWeightEntries().at(-1)?.kg;
  const isHistoryLoaded = useIsHistoryLoaded();
  // A target that arrives from another device must not close a form that is being filled in.
  const [isEditing, setIsEditing] = useState(target === undefined);

  function saveTarget(input: NutritionInput): void {
    saveRecord('nutritionTargets', createNutritionTarget(input));
    setIsEditing(false);
  }

  if (target && !isEditing) {
    return <CalculatorResult target={target} onRecalculate={() => setIsEditing(true)} />;
  }
  // The form reads the latest weight once, and that entry may be among the last to load.
  if (!isHistoryLoaded) {
    return (
      <Screen header={<StackHeader title="Calorie calculator" />}>
        <Skeleton height={68} />
        <Skeleton height={76} />
        <Skeleton height={296} />
      </Screen>
    );
  }
  return <CalculatorForm target={target} latestKg={latestKg} onSubmit={saveTarget} />;
}
