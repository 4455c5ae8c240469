import type { Habit } from '@moonlap/api-client';
import { getRecentHabitCompletion, getStreakSummary } from '@moonlap/domain';
import { useMemo, type ReactElement } from 'react';
import { useCheckInDates } from '../../../hooks/data/useCheckInDates';
import { useIsHistoryLoaded } from '../../../hooks/data/useIsHistoryLoaded';
import { useToday } from '../../../hooks/data/useToday';
import { useFormatter } from '../../../hooks/useFormatter';
import { ACCENT_COLOURS } from '../../../theme';
import { StatTile, TileRow } from '../../common';

export function HabitStats({ habit }: { habit: Habit }): ReactElement {
  const { formatNumber } = useFormatter();
  const today = useToday();
  const checkInDates = useCheckInDates(habit.id);
  const isHistoryLoaded = useIsHistoryLoaded();
  const streaks = useMemo(
    () => (isHistoryLoaded ? getStreakSummary(habit, checkInDates, today) : undefined),
    [habit, checkInDates, today, isHistoryLoaded],
  );
  const { percent } = getRecentHabitCompletion(habit, checkInDates, today);

  return (
    <TileRow>
      <StatTile
        icon="flame"
        iconColour={ACCENT_COLOURS.flame}
        label="Current streak"
        value={streaks && formatNumber(streaks.currentStreak)}
      />
      <StatTile
        icon="trophy"
        iconColour={ACCENT_COLOURS.gold}
        label="Best streak"
        value={streaks && formatNumber(streaks.bestStreak)}
      />
      <StatTile
        icon="pulse"
        iconColour={ACCENT_COLOURS.calm}
        label="Last 30 days"
        value={percent === null ? '–' : `${percent}%`}
      />
    </TileRow>
  );
}
