import type { SprintFact } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ThemeColours } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

const FACT_ICONS: Record<SprintFact['kind'], IconName> = {
  completion: 'checkmark-done',
  hardestWeekday: 'calendar',
  hours: 'time',
  perfectDays: 'star',
  strongestHabit: 'trending-up',
  weakestHabit: 'trending-down',
};

interface FactRowProps {
  fact: SprintFact;
  iconColour: string;
  textColour: keyof ThemeColours;
}

export function FactRow({ fact, iconColour, textColour }: FactRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={FACT_ICONS[fact.kind]} size={16} colour={iconColour} />
      <AppText variant="label" colour={textColour} style={styles.text}>
        {fact.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
