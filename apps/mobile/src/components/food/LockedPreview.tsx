import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { RADIUS, SPACING, useTheme } from '../../theme';
import {
  AppText,
  Button,
  Card,
  EmojiBadge,
  FormScreen,
  GradientCard,
  StackHeader,
} from '../common';
import { FoodRow } from './FoodRow';

const EXAMPLE_FOODS = [
  {
    name: 'Egg, boiled',
    portion: '2 large',
    weightGrams: 100,
    kcal: 155,
    protein: 12.6,
    fat: 10.6,
    carbs: 1.1,
  },
  {
    name: 'Toast, white',
    portion: '1 slice',
    weightGrams: 27,
    kcal: 78,
    protein: 2.4,
    fat: 1.1,
    carbs: 14.7,
  },
];

/** The food screen of a free account without a log. `children` follow the example. */
export function LockedPreview({ children }: PropsWithChildren): ReactElement {
  const { colours } = useTheme();
  const { showPaywall } = useOverlays();

  return (
    <FormScreen
      header={<StackHeader title="Food" />}
      footer={
        <Button
          title="Unlock with Premium"
          icon="lock-closed"
          onPress={() => showPaywall('foodScanner')}
        />
      }
    >
      <GradientCard style={styles.card}>
        <View style={styles.pitch}>
          <EmojiBadge emoji="🥗" colour={colours.white} size={72} />
          <AppText role="heading" variant="subtitle" colour="onGradient" align="center">
            A photo or a few words
          </AppText>
          <AppText colour="onGradientSecondary" align="center">
            Get an estimate of calories, protein, fat and carbs, and see your day add up.
          </AppText>
        </View>
        <Card style={styles.example}>
          <AppText variant="label" colour="textSecondary">
            Example: “2 eggs and a slice of toast”
          </AppText>
          {EXAMPLE_FOODS.map((food) => (
            <FoodRow key={food.name} food={food} portion={food.portion} />
          ))}
        </Card>
      </GradientCard>
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl, padding: SPACING.md, paddingTop: SPACING.xxl },
  pitch: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  example: { gap: 0, paddingBottom: SPACING.xs, borderRadius: RADIUS.control + 2 },
});
