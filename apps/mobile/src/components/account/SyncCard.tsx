import { getLocalDate } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeSyncStatus } from '../../formatting/syncStatusText';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING, useTheme } from '../../theme';
import { AppText, Button, Card, IconBadge } from '../common';

export function SyncCard(): ReactElement {
  const { colours } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const status = useSyncStatus();
  const [isRequested, setIsRequested] = useState(false);
  const { summary, explanation, isUpToDate } = describeSyncStatus(status, formatter);

  function formatSyncTime(instant: Date): string {
    const date = getLocalDate(instant);
    return `${date === today ? 'today' : formatter.formatDate(date, 'dayMonth')} at ${formatter.formatTime(instant)}`;
  }

  async function requestSync(): Promise<void> {
    setIsRequested(true);
    await status.syncNow();
    setIsRequested(false);
  }

  return (
    <Card>
      <View style={styles.row}>
        {isUpToDate ? (
          <IconBadge icon="cloud-done" colour={colours.success} />
        ) : (
          <IconBadge
            icon={status.isOnline ? 'cloud-upload' : 'cloud-offline'}
            colour={colours.textSecondary}
          />
        )}
        <View style={styles.texts}>
          <AppText weight="bold">{summary}</AppText>
          {status.lastSyncedAt !== null && (
            <AppText variant="caption" colour="textSecondary">
              Last synced {formatSyncTime(new Date(status.lastSyncedAt))}
            </AppText>
          )}
        </View>
      </View>
      <AppText variant="label" colour="textSecondary">
        {explanation}
      </AppText>
      <Button
        title="Sync now"
        variant="secondary"
        size="small"
        isDisabled={!status.isOnline}
        isLoading={isRequested}
        onPress={requestSync}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
