import type { CheckInNote } from '@moonlap/api-client';
import type { LocalDate } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme';
import { AppText, Button, ListGroup, SectionHeader, Touchable } from '../../common';

const PAGE_SIZE = 10;

interface HabitNotesProps {
  notes: readonly CheckInNote[];
  onOpenNote(date: LocalDate): void;
}

export function HabitNotes({ notes, onOpenNote }: HabitNotesProps): ReactElement | null {
  const { formatCount, formatDate } = useFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (notes.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Notes" detail={formatCount(notes.length, 'note')} />
      <ListGroup>
        {notes.slice(0, visibleCount).map(({ date, text }) => (
          <Touchable
            key={date}
            accessibilityLabel={`Note of ${formatDate(date, 'dayMonthYear')}: ${text}`}
            onPress={() => onOpenNote(date)}
            style={styles.note}
          >
            <AppText variant="caption" weight="semiBold" colour="textSecondary">
              {formatDate(date, 'dayMonthYear')}
            </AppText>
            <AppText>{text}</AppText>
          </Touchable>
        ))}
        {notes.length > visibleCount && (
          <Button
            title="Show earlier notes"
            variant="text"
            size="small"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ note: { gap: 2, paddingVertical: SPACING.md } });
