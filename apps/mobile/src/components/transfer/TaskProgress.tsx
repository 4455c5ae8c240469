import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { SPACING } from '../../theme';
import { AppText, ProgressBar } from '../common';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function TaskProgress({ label, fraction }: TaskProgressProps): ReactElement {
  const percent = Math.floor(fraction * 100);
  useAnnouncement(label);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.row}>
        <AppText variant="label" weight="semiBold" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" colour="textSecondary">
          {percent}%
        </AppText>
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
});
