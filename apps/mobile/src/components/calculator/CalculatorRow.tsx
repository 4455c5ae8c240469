import { NUTRITION_TARGET_ID } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatKcal } from '../../formatting/foodText';
import { useRecord } from '../../hooks/data/useRecord';
import { useFormatter } from '../../hooks/useFormatter';
import { ListRow } from '../common';

export function CalculatorRow(): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const target = useRecord('nutritionTargets', NUTRITION_TARGET_ID);
  return (
    <ListRow
      icon="calculator-outline"
      title="Calorie calculator"
      value={target && formatKcal(target.kcal, formatter)}
      onPress={() => navigation.navigate('Calculator')}
    />
  );
}
