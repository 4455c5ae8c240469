import type { Habit } from '@moonlap/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { describeHabitStatus, describeSchedule } from '../../../formatting/habitText';
import { useToday } from '../../../hooks/data/useToday';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme';
import { AppText, Card, EmojiBadge, Icon, Touchable } from '../../common';

interface HabitListItemProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  habit: Habit;
  isReadOnly?: boolean;
  trailing: ReactNode;
}

export function HabitListItem({
  habit,
  isReadOnly,
  trailing,
  ...actionProps
}: HabitListItemProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const status = isReadOnly ? 'Read-only' : describeHabitStatus(habit, today, formatter);
  const schedule = describeSchedule(habit, formatter);

  return (
    <Card style={styles.card}>
      <Touchable
        {...actionProps}
        accessibilityLabel={`${habit.name}, ${schedule}, ${status}`}
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
        style={styles.summary}
      >
        <EmojiBadge emoji={habit.icon} colour={habit.colour} />
        <View style={styles.texts}>
          <AppText weight="bold" numberOfLines={2}>
            {habit.name}
          </AppText>
          <AppText variant="caption" colour="textSecondary">
            {schedule} · {status}
          </AppText>
        </View>
        {isReadOnly && <Icon name="lock-closed" size={15} />}
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: 0,
    paddingRight: SPACING.md - 2,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 1 },
});
