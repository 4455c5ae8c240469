import type { EnergyLog } from '@moonlap/api-client';
import { useState, type ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Button, ListGroup, SectionHeader } from '../common';
import { EnergyLogRow } from './EnergyLogRow';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

interface EnergyLogListProps {
  logs: readonly EnergyLog[];
  onSelect?(log: EnergyLog): void;
}

export function EnergyLogList({ logs, onSelect }: EnergyLogListProps): ReactElement | null {
  const { formatCount } = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (logs.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Time logged" detail={formatCount(logs.length, 'entry', 'entries')} />
      <ListGroup>
        {logs.slice(0, rowCount).map((log) => (
          <EnergyLogRow key={log.id} log={log} onSelect={onSelect} />
        ))}
        {logs.length > rowCount && (
          <Button
            title="Show earlier entries"
            variant="text"
            size="small"
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListGroup>
    </>
  );
}
