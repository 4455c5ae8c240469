import type { WeightEntry } from '@moonlap/api-client';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import { SectionHeader, useScreenContentStyle } from '../common';
import { WeightEntryRow } from './WeightEntryRow';
import { WeightOverview } from './WeightOverview';
import { WeightSheet } from './WeightSheet';

/** The chart, followed by every entry. `entries` is oldest first, and not empty. */
export function WeightHistory({ entries }: { entries: readonly WeightEntry[] }): ReactElement {
  const { formatNumber } = useFormatter();
  const contentStyle = useScreenContentStyle();
  const [editedEntry, setEditedEntry] = useState<WeightEntry | null>(null);
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);

  return (
    <>
      <FlatList
        data={newestFirst}
        windowSize={5}
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={
          <View style={styles.header}>
            <WeightOverview entries={entries} />
            <SectionHeader title="Entries" detail={formatNumber(entries.length)} />
          </View>
        }
        renderItem={({ item, index }) => (
          <WeightEntryRow
            entry={item}
            previousEntry={newestFirst[index + 1]}
            isFirstRow={index === 0}
            onPress={setEditedEntry}
          />
        )}
      />
      {editedEntry && <WeightSheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.lg, marginBottom: SPACING.md },
});
