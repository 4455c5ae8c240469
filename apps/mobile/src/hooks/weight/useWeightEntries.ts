import type { WeightEntry } from '@moonlap/api-client';
import { sortWeightEntries } from '@moonlap/domain';
import { useMemo } from 'react';
import { useRecords } from '../data/useRecords';

/** Returns the entries oldest first. The old ones are missing until the history has loaded. */
export function useWeightEntries(): readonly WeightEntry[] {
  const entries = useRecords('weightEntries');
  return useMemo(() => sortWeightEntries(entries), [entries]);
}
