import { getLocalDate } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedbackMessage } from '../../hooks/feedback/useFeedbackMessages';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING, useTheme, type ThemeColours } from '../../theme';
import { AppText, Card, Icon, type IconName } from '../common';

const STATUS_BADGES: Record<
  FeedbackMessage['status'],
  { title: string; icon: IconName; colour: keyof ThemeColours }
> = {
  queued: { title: 'Queued', icon: 'time', colour: 'warning' },
  sent: { title: 'Sent', icon: 'checkmark-circle', colour: 'success' },
  refused: { title: 'Not sent', icon: 'alert-circle', colour: 'danger' },
};

export function FeedbackCard({
  feedback: { message, createdAt, status },
}: {
  feedback: FeedbackMessage;
}): ReactElement {
  const { colours } = useTheme();
  const { formatDate, formatTime } = useFormatter();
  const { title, icon, colour } = STATUS_BADGES[status];
  const creationTime = new Date(createdAt);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" colour="textSecondary" style={styles.time}>
          {formatDate(getLocalDate(creationTime), 'dayMonth')}, {formatTime(creationTime)}
        </AppText>
        <Icon name={icon} size={16} colour={colours[colour]} />
        <AppText variant="label" weight="bold" colour={colour}>
          {title}
        </AppText>
      </View>
      <AppText selectable numberOfLines={status === 'refused' ? undefined : 4}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: { flex: 1 },
});
