import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ScanInput } from '../../hooks/food/requestScan';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { SPACING, useTheme } from '../../theme';
import { AppText, Button, Skeleton } from '../common';
import { ScanCard } from './ScanCard';

interface ScanProgressProps {
  input: ScanInput;
  onCancel(): void;
}

export function ScanProgress({ input, onCancel }: ScanProgressProps): ReactElement {
  const { colours } = useTheme();
  const message = input.source === 'photo' ? 'Looking at your photo…' : 'Working out your meal…';
  useAnnouncement(message);

  return (
    <ScanCard input={input}>
      <View style={styles.row}>
        <ActivityIndicator color={colours.primary} />
        <AppText weight="bold" style={styles.flexible}>
          {message}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={[styles.flexible, styles.lines]}>
          <Skeleton height={14} width="45%" />
          <Skeleton height={10} width="80%" />
        </View>
        <Skeleton height={14} width={56} />
      </View>
      <Button title="Cancel" variant="secondary" size="small" onPress={onCancel} />
    </ScanCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  flexible: { flex: 1 },
  lines: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
