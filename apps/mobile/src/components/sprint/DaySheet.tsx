import type { EnergyLog, Sprint } from '@moonlap/api-client';
import {
  getLatestActionDate,
  getSprintDayNumber,
  SPRINT_ACTION_DAYS,
  sumLogMinutes,
  type LocalDate,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/data/useToday';
import { useSprintEnergy } from '../../hooks/sprint/useSprintEnergy';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { AppText, Button, SectionHeader, Sheet } from '../common';
import { DayHabitList } from './DayHabitList';
import { EnergyLogRow } from './EnergyLogRow';

interface DaySheetProps {
  sprint: Sprint;
  date: LocalDate;

  onLogTime(): void;
  onSelectLog(log: EnergyLog): void;
  onClose(): void;
}

/** The time and the habits of one day of the cycle. */
export function DaySheet({
  sprint,
  date,
  onLogTime,
  onSelectLog,
  onClose,
}: DaySheetProps): ReactElement {
  const { formatDate, formatDuration } = useSprintFormatter();
  const dayNumber = getSprintDayNumber(sprint.startDate, date);
  const canLogTime = date <= getLatestActionDate(sprint, useToday());
  const dayLogs = useSprintEnergy(sprint).logs.filter((log) => log.date === date);
  const futureMessage =
    dayNumber > SPRINT_ACTION_DAYS
      ? 'Reflection week has no hours to log.'
      : 'This day is still ahead.';

  return (
    <Sheet
      title={`Day ${dayNumber} · ${formatDate(date, 'shortWeekdayDayMonth')}`}
      onClose={onClose}
    >
      <View>
        <SectionHeader
          title="Time"
          detail={dayLogs.length > 0 ? formatDuration(sumLogMinutes(dayLogs)) : undefined}
        />
        {dayLogs.map((log) => (
          <EnergyLogRow key={log.id} log={log} isDateHidden onSelect={onSelectLog} />
        ))}
        {dayLogs.length === 0 && (
          <AppText colour="textSecondary">
            {canLogTime ? 'Nothing logged on this day.' : futureMessage}
          </AppText>
        )}
      </View>
      <DayHabitList date={date} />
      {canLogTime && (
        <Button title="Log time for this day" icon="time-outline" onPress={onLogTime} />
      )}
    </Sheet>
  );
}
