import type { WeightEntry } from '@moonlap/api-client';
import { createWeightEntry, type WeightReading } from '@moonlap/domain';
import { formatWeight } from '../../formatting/weightText';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';
import { useFormatter } from '../useFormatter';

interface WeightActions {
  /** Pass `correctedEntry` to change an entry. Replacing another day's entry offers Undo. */
  saveWeight(reading: WeightReading, correctedEntry?: WeightEntry): void;
  deleteWeight(entry: WeightEntry): void;
}

export function useWeightActions(): WeightActions {
  const { getRecord, saveRecord, deleteRecord } = useRecordStore();
  const { showToast } = useOverlays();
  const formatter = useFormatter();

  function offerUndo(message: string, previousEntries: WeightEntry[]): void {
    const restoreEntries = (): void =>
      previousEntries.forEach((entry) => saveRecord('weightEntries', entry));
    showToast({ message, action: { title: 'Undo', onPress: restoreEntries } });
  }

  function saveWeight({ date, kg }: WeightReading, correctedEntry?: WeightEntry): void {
    const replacedEntry =
      correctedEntry?.date === date ? undefined : getRecord('weightEntries', date);
    const movedEntries = correctedEntry && correctedEntry.date !== date ? [correctedEntry] : [];
    saveRecord('weightEntries', createWeightEntry(date, kg));
    movedEntries.forEach(({ id }) => deleteRecord('weightEntries', id));
    if (replacedEntry) {
      offerUndo(`Replaced ${formatWeight(replacedEntry.kg, formatter)} for that day.`, [
        replacedEntry,
        ...movedEntries,
      ]);
    }
  }

  function deleteWeight(entry: WeightEntry): void {
    deleteRecord('weightEntries', entry.id);
    offerUndo(`Deleted ${formatWeight(entry.kg, formatter)}.`, [entry]);
  }

  return { saveWeight, deleteWeight };
}
