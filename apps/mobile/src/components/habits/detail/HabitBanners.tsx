import type { Habit } from '@moonlap/api-client';
import { isHabitActive, listRemainingBreaks } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { describeBreak, describeHabitStatus } from '../../../formatting/habitText';
import { useToday } from '../../../hooks/data/useToday';
import { useBreakActions } from '../../../hooks/habits/useBreakActions';
import { useFormatter } from '../../../hooks/useFormatter';
import { Banner } from '../../common';
import { ReadOnlyBanner } from '../ReadOnlyBanner';

/** States why the habit is not due as usual: archived, ended, read-only or on a break. */
export function HabitBanners({
  habit,
  isReadOnly,
}: {
  habit: Habit;
  isReadOnly: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { removeBreak } = useBreakActions();

  if (!isHabitActive(habit, today)) {
    return (
      <Banner
        icon="archive-outline"
        message={`${describeHabitStatus(habit, today, formatter)}. Its history is kept.`}
      />
    );
  }
  if (isReadOnly) {
    return <ReadOnlyBanner />;
  }
  return (
    <>
      {listRemainingBreaks(habit, today).map((habitBreak) => (
        <Banner
          key={habitBreak.startDate}
          icon="pause-circle-outline"
          tone="primary"
          message={describeBreak(habitBreak, today, formatter)}
          action={{
            title: habitBreak.startDate <= today ? 'End break' : 'Cancel break',
            onPress: () => removeBreak(habit, habitBreak),
          }}
        />
      ))}
    </>
  );
}
