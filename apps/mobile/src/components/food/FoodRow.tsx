import type { Food } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFood, formatFoodDetails } from '../../formatting/foodText';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import { AppText, Touchable } from '../common';

interface FoodRowProps {
  food: Food;
  portion?: string | null;
  /** Without it the row is plain text. */
  onPress?(): void;
}

export function FoodRow({ food, portion = null, onPress }: FoodRowProps): ReactElement {
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const rowStyle = [styles.row, !isCompact && styles.wideRow];
  const content = (
    <>
      <View style={!isCompact && styles.texts}>
        <AppText weight="bold">{food.name}</AppText>
        <AppText variant="caption" colour="textSecondary">
          {formatFoodDetails(food, portion, formatter)}
        </AppText>
      </View>
      <AppText weight="bold">
        {formatter.formatNumber(food.kcal)}{' '}
        <AppText variant="label" colour="textSecondary">
          kcal
        </AppText>
      </AppText>
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={describeFood(food, formatter)}
      accessibilityHint="Opens the values for editing"
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 1 },
});
