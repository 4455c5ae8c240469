import { planReminders, type ReminderRecords, type ReminderSubject } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatReminderDay } from '../../formatting/reminderText';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, RADIUS, useTheme } from '../../theme';
import { AppText, GradientCard, Icon } from '../common';

function getSubjectName({ habits }: ReminderRecords, subject: ReminderSubject): string | undefined {
  switch (subject.kind) {
    case 'habit':
      return habits.find(({ id }) => id === subject.habitId)?.name;
    case 'water':
      return 'A glass of water';
    case 'sprint':
      return 'Reflection week starts';
  }
}

/** Renders nothing unless a reminder will be delivered. */
export function NextReminderCard({
  records,
  now,
}: {
  records: ReminderRecords;
  now: Date;
}): ReactElement | null {
  const styles = useStyles();
  const { colours } = useTheme();
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const { status } = useNotificationPermission();
  const [reminder] = planReminders(records, now, 1);
  if (!reminder || status !== 'granted') {
    return null;
  }

  return (
    <GradientCard accessible style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label" colour="onGradientSecondary">
          Next reminder · {formatReminderDay(formatter, reminder, records.plan.today)}
        </AppText>
        <AppText variant="title" colour="onGradient">
          {formatter.formatTime(new Date(reminder.triggerAt))}
        </AppText>
        <AppText weight="semiBold" colour="onGradient">
          {getSubjectName(records, reminder.subject)}
        </AppText>
      </View>
      {!isCompact && (
        <View style={styles.badge}>
          <Icon name="notifications" size={28} colour={colours.onGradient} />
        </View>
      )}
    </GradientCard>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 1 },
  badge: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.trackOnGradient,
  },
}));
