import type { EnergyLog, Sphere, Sprint } from '@moonlap/api-client';
import { getLatestActionDate, SPHERE_NAMES, type LocalDate } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useToday } from '../../hooks/data/useToday';
import { useEnergyLogActions } from '../../hooks/sprint/useEnergyLogActions';
import { MINUTES_FIELD, useEnergyLogForm } from '../../hooks/sprint/useEnergyLogForm';
import { useSprintEnergy } from '../../hooks/sprint/useSprintEnergy';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText, Button, DateTimeSheet, Icon, Sheet, Touchable } from '../common';
import { MinutesInput } from './MinutesInput';
import { SpherePicker } from './SpherePicker';

interface LogTimeSheetProps {
  sprint: Sprint;
  /** The entry to correct. Without it the sheet adds one. */
  log?: EnergyLog;
  sphere?: Sphere;
  date?: LocalDate;
  onClose(): void;
}

export function LogTimeSheet(props: LogTimeSheetProps): ReactElement {
  const title = props.log ? 'Edit entry' : 'Log time';
  return (
    <Sheet title={title} isTitleHidden onClose={props.onClose}>
      <LogTimeForm {...props} title={title} />
    </Sheet>
  );
}

function LogTimeForm({
  title,
  sprint,
  log,
  sphere,
  date,
  onClose,
}: LogTimeSheetProps & { title: string }): ReactElement {
  const styles = useStyles();
  const { energies } = useSprintEnergy(sprint);
  const { saveLog, deleteLog } = useEnergyLogActions(sprint);
  const { control, handleSubmit } = useEnergyLogForm(sprint, log ?? { sphere, date });
  const [selectedSphere, minutesText] = useWatch({ control, name: ['sphere', 'minutes'] });
  const minutes = MINUTES_FIELD.safeParse(minutesText).data;
  const addTitle =
    minutes === undefined
      ? 'Add time'
      : `Add ${minutes} minutes of ${SPHERE_NAMES[selectedSphere]}`;

  const submitForm = handleSubmit((input) => {
    saveLog(input);
    onClose();
  });

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DayButton sprint={sprint} value={field.value} onChange={field.onChange} />
          )}
        />
      </View>
      <Controller
        control={control}
        name="sphere"
        render={({ field }) => (
          <SpherePicker energies={energies} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="minutes"
        render={({ field, fieldState }) => (
          <MinutesInput
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Button title={log ? 'Save changes' : addTitle} onPress={submitForm} />
      {log && (
        <Button
          title="Delete entry"
          variant="dangerText"
          size="small"
          onPress={() => {
            deleteLog(log);
            onClose();
          }}
        />
      )}
    </>
  );
}

interface DayButtonProps {
  sprint: Sprint;
  value: LocalDate;
  onChange(date: LocalDate): void;
}

function DayButton({ sprint, value, onChange }: DayButtonProps): ReactElement {
  const styles = useStyles();
  const { formatDay } = useSprintFormatter();
  const maxDate = getLatestActionDate(sprint, useToday());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityLabel={`Change the day, ${formatDay(value)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.dayButton}
      >
        <AppText variant="label" weight="semiBold">
          {formatDay(value)}
        </AppText>
        <Icon name="chevron-down" size={15} />
      </Touchable>
      {isPickerOpen && (
        <DateTimeSheet
          title="Day"
          mode="date"
          value={value}
          minDate={sprint.startDate}
          maxDate={maxDate}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  dayButton: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colours.border,
  },
}));
