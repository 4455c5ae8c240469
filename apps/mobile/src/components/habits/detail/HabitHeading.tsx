import type { Habit } from '@moonlap/api-client';
import { SPHERE_NAMES } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSchedule } from '../../../formatting/habitText';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme';
import { AppText, EmojiBadge } from '../../common';

export function HabitHeading({ habit }: { habit: Habit }): ReactElement {
  const formatter = useFormatter();
  const details = [
    describeSchedule(habit, formatter),
    habit.endDate && `until ${formatter.formatDate(habit.endDate, 'shortDayMonth')}`,
    habit.reminderTime && formatter.formatTime(habit.reminderTime),
    habit.sphere && SPHERE_NAMES[habit.sphere],
  ];

  return (
    <View style={styles.row}>
      <EmojiBadge emoji={habit.icon} colour={habit.colour} size={60} />
      <View style={styles.texts}>
        <AppText role="heading" variant="subtitle">
          {habit.name}
        </AppText>
        <AppText variant="label" colour="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
