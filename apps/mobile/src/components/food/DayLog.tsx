import type { FoodEntry } from '@moonlap/api-client';
import type { LocalDate } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { formatLogTitle } from '../../formatting/foodText';
import { useIsHistoryLoaded } from '../../hooks/data/useIsHistoryLoaded';
import { useToday } from '../../hooks/data/useToday';
import { useFoodActions } from '../../hooks/food/useFoodActions';
import { useFoodDay } from '../../hooks/food/useFoodLog';
import { useFormatter } from '../../hooks/useFormatter';
import { EmptyState, ListGroup, SectionHeader, Skeleton } from '../common';
import { FoodRow } from './FoodRow';
import { FoodSheet } from './FoodSheet';

export function DayLog({ date }: { date: LocalDate }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { entries } = useFoodDay(date);
  const { correctEntry, deleteEntry } = useFoodActions();
  const [editedEntry, setEditedEntry] = useState<FoodEntry | null>(null);

  return (
    <>
      <SectionHeader title={formatLogTitle(date, today, formatter)} />
      {entries.length === 0 ? (
        <EmptyLog isToday={date === today} />
      ) : (
        <ListGroup>
          {entries.map((entry) => (
            <FoodRow key={entry.id} food={entry} onPress={() => setEditedEntry(entry)} />
          ))}
        </ListGroup>
      )}
      {editedEntry && (
        <FoodSheet
          food={editedEntry}
          removeTitle="Delete entry"
          onSave={(food) => correctEntry(editedEntry, food)}
          onRemove={() => deleteEntry(editedEntry)}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}

function EmptyLog({ isToday }: { isToday: boolean }): ReactElement {
  const isHistoryLoaded = useIsHistoryLoaded();
  if (isToday) {
    return (
      <EmptyState
        emoji="🥗"
        title="Nothing logged yet"
        message="Photograph a meal or describe it to begin."
      />
    );
  }
  return isHistoryLoaded ? (
    <EmptyState emoji="🍽️" title="Nothing logged" message="No meals were added on this day." />
  ) : (
    <Skeleton height={128} />
  );
}
