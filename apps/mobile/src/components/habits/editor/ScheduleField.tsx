import { INPUT_LIMITS, listWeekdays } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { describeSchedule } from '../../../formatting/habitText';
import type { HabitFormControl } from '../../../hooks/habits/useHabitForm';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../theme';
import {
  AppText,
  Card,
  FieldError,
  FieldLabel,
  SegmentedControl,
  Stepper,
  Touchable,
} from '../../common';

const SCHEDULE_TYPES = [
  { value: 'weekdays', title: 'Days of the week' },
  { value: 'interval', title: 'Every few days' },
] as const;

interface FieldProps {
  control: HabitFormControl;
}

export function ScheduleField({ control }: FieldProps): ReactElement {
  const styles = useStyles();
  const { field } = useController({ control, name: 'scheduleType' });
  return (
    <View style={styles.field}>
      <FieldLabel text="Schedule" />
      <Card style={styles.card}>
        <SegmentedControl
          accessibilityLabel="Schedule"
          options={SCHEDULE_TYPES}
          value={field.value}
          onChange={field.onChange}
        />
        {field.value === 'weekdays' ? (
          <WeekdaysField control={control} />
        ) : (
          <IntervalField control={control} />
        )}
      </Card>
    </View>
  );
}

function WeekdaysField({ control }: FieldProps): ReactElement {
  const styles = useStyles();
  const { firstWeekday, formatWeekday } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  function toggleWeekday(toggled: number): void {
    field.onChange(
      listWeekdays(0).filter((weekday) => field.value.includes(weekday) !== (weekday === toggled)),
    );
  }

  return (
    <>
      <View style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => {
          const isChosen = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isChosen}
              accessibilityLabel={formatWeekday(weekday, 'long')}
              onPress={() => toggleWeekday(weekday)}
              style={styles.weekdayTarget}
            >
              <View style={[styles.weekday, isChosen && styles.chosenWeekday]}>
                <AppText
                  variant="label"
                  weight="bold"
                  colour={isChosen ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={1.4}
                >
                  {formatWeekday(weekday, 'narrow')}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

function IntervalField({ control }: FieldProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { field } = useController({ control, name: 'intervalDays' });
  return (
    <View style={styles.row}>
      <AppText weight="semiBold" style={styles.intervalText}>
        {describeSchedule(
          { scheduleType: 'interval', intervalDays: field.value, weekdays: [] },
          formatter,
        )}
      </AppText>
      <Stepper
        accessibilityLabel="interval"
        range={INPUT_LIMITS.intervalDays}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: { gap: SPACING.sm - 2 },
  card: { padding: SPACING.md, gap: SPACING.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdayTarget: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  weekday: {
    width: '88%',
    maxWidth: MIN_TARGET_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colours.border,
  },
  chosenWeekday: { borderColor: colours.primary, backgroundColor: colours.primary },
  intervalText: { flex: 1, paddingLeft: SPACING.xs },
}));
