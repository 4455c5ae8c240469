import {
  hasQuietHours,
  listWaterReminderTimes,
  type QuietHours,
  type WaterPreferences,
} from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, Button, DateTimeSheet, ListGroup, ListRow, Sheet } from '../common';

const PICKER_TITLES: Record<keyof QuietHours, string> = {
  quietStart: 'Quiet from',
  quietEnd: 'Quiet until',
};

interface QuietHoursSheetProps {
  settings: WaterPreferences;
  onChange(changes: Partial<QuietHours>): void;
  onClose(): void;
}

/** Shows both times with the reminders that result. The time picker replaces it while one is edited. */
export function QuietHoursSheet({
  settings,
  onChange,
  onClose,
}: QuietHoursSheetProps): ReactElement {
  const styles = useStyles();
  const { formatCount, formatTime } = useFormatter();
  const [editedField, setEditedField] = useState<keyof QuietHours | null>(null);

  if (editedField) {
    return (
      <DateTimeSheet
        title={PICKER_TITLES[editedField]}
        mode="time"
        value={settings[editedField]}
        onConfirm={(time) => onChange({ [editedField]: time })}
        onClose={() => setEditedField(null)}
      />
    );
  }

  const reminderTimes = listWaterReminderTimes(settings);
  return (
    <Sheet title="Quiet hours" onClose={onClose}>
      <AppText variant="label" colour="textSecondary">
        {hasQuietHours(settings)
          ? 'No water reminders between these times. The first one comes when quiet hours end.'
          : 'Both times are the same, so reminders come day and night.'}
      </AppText>
      <ListGroup>
        <ListRow
          icon="moon-outline"
          title="From"
          value={formatTime(settings.quietStart)}
          onPress={() => setEditedField('quietStart')}
        />
        <ListRow
          icon="sunny-outline"
          title="Until"
          value={formatTime(settings.quietEnd)}
          onPress={() => setEditedField('quietEnd')}
        />
      </ListGroup>
      <AppText role="heading" weight="bold">
        Up to {formatCount(reminderTimes.length, 'reminder')} a day
      </AppText>
      <View accessible style={styles.times}>
        {reminderTimes.map((time) => (
          <View key={time} style={styles.time}>
            <AppText variant="label" weight="semiBold">
              {formatTime(time)}
            </AppText>
          </View>
        ))}
      </View>
      <Button title="Done" onPress={onClose} style={styles.button} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colours) => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm - 2, marginTop: -SPACING.xs },
  time: {
    minWidth: 64,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADIUS.round,
    backgroundColor: colours.surfaceMuted,
  },
  button: { marginTop: SPACING.xs },
}));
