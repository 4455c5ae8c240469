import type { WeightChange } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeWeightChange, formatWeight } from '../../formatting/weightText';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import { AppText } from '../common';

interface WeightHeadlineProps {
  overline: string;
  kg: number;
  change: WeightChange | null;
}

export function WeightHeadline({ overline, kg, change }: WeightHeadlineProps): ReactElement {
  const formatter = useFormatter();
  return (
    <View>
      <AppText variant="label" colour="textSecondary">
        {overline}
      </AppText>
      <View style={styles.values}>
        <AppText variant="subtitle">{formatWeight(kg, formatter)}</AppText>
        {change && (
          <AppText variant="caption" weight="bold" colour="textSecondary">
            {describeWeightChange(change, formatter)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm - 2,
  },
});
