import { ACTIVITY_FACTORS, type NutritionInput } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_TEXTS } from '../../formatting/calculatorText';
import { SPACING, useTheme } from '../../theme';
import { AppText, Icon, ListGroup, Touchable } from '../common';

interface ActivityPickerProps {
  value: NutritionInput['activity'];
  onChange(value: NutritionInput['activity']): void;
}

export function ActivityPicker({ value, onChange }: ActivityPickerProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View role="radiogroup" accessibilityLabel="Activity level">
      <ListGroup>
        {ACTIVITY_FACTORS.map((factor) => {
          const { title, description } = ACTIVITY_TEXTS[factor];
          const isSelected = factor === value;
          return (
            <Touchable
              key={factor}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={`${title}, ${description}`}
              onPress={() => onChange(factor)}
              style={styles.row}
            >
              <View style={styles.texts}>
                <AppText
                  weight={isSelected ? 'bold' : 'semiBold'}
                  colour={isSelected ? 'primary' : 'text'}
                >
                  {title}
                </AppText>
                <AppText variant="caption" colour="textSecondary">
                  {description}
                </AppText>
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                colour={isSelected ? colours.primary : colours.textSecondary}
              />
            </Touchable>
          );
        })}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
