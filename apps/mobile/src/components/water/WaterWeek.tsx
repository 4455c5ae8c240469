import {
  addDays,
  DAYS_PER_WEEK,
  getWaterFraction,
  getWeekday,
  listDates,
  type LocalDate,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWaterProgress } from '../../formatting/waterText';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { useWaterProgress } from '../../hooks/water/useWaterProgress';
import { ACCENT_COLOURS, SPACING } from '../../theme';
import { AppText, Card, ProgressRing } from '../common';

function DayRing({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const { formatWeekday } = useFormatter();
  const progress = useWaterProgress(date);
  const weekday = getWeekday(date);
  const dayName = isToday ? 'Today' : formatWeekday(weekday, 'long');

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${dayName}, ${formatWaterProgress(progress)}`}
      style={styles.day}
    >
      <ProgressRing
        fraction={getWaterFraction(progress)}
        size={34}
        strokeWidth={4}
        colour={ACCENT_COLOURS.water}
      >
        <AppText
          variant="caption"
          weight="bold"
          colour={progress.glasses > 0 ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.2}
        >
          {progress.glasses}
        </AppText>
      </ProgressRing>
      <AppText
        variant="caption"
        weight={isToday ? 'extraBold' : 'medium'}
        colour={isToday ? 'text' : 'textSecondary'}
      >
        {formatWeekday(weekday, 'narrow')}
      </AppText>
    </View>
  );
}

/** The last seven days, ending with today. */
export function WaterWeek(): ReactElement {
  const today = useToday();
  return (
    <Card style={styles.card}>
      {listDates(addDays(today, 1 - DAYS_PER_WEEK), today).map((date) => (
        <DayRing key={date} date={date} isToday={date === today} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
