import { addDays, type LocalDate } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEntryDay } from '../../formatting/weightText';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import { Button, DateTimeSheet, IconButton } from '../common';

interface DaySwitcherProps {
  date: LocalDate;
  onChange(date: LocalDate): void;
}

export function DaySwitcher({ date, onChange }: DaySwitcherProps): ReactElement {
  const today = useToday();
  const dayName = formatEntryDay(date, today, useFormatter());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        accessibilityLabel="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <Button
        title={dayName}
        accessibilityLabel={`${dayName}. Choose another day`}
        icon="calendar-outline"
        variant="text"
        size="small"
        onPress={() => setIsPickerOpen(true)}
        style={styles.day}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        accessibilityLabel="Next day"
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPickerOpen && (
        <DateTimeSheet
          title="Day"
          mode="date"
          value={date}
          maxDate={today}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  day: { flexShrink: 1, minWidth: 150 },
});
