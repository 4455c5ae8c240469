import type { Sprint } from '@moonlap/api-client';
import { useState, type ReactElement } from 'react';
import { useReflectionAutoOpen } from '../../hooks/sprint/useReflectionAutoOpen';
import { Sheet } from '../common';
import { DaySheet } from './DaySheet';
import { LogTimeSheet } from './LogTimeSheet';
import { QuitSheet } from './QuitSheet';
import { SprintMenuSheet } from './SprintMenuSheet';
import { SprintMethod } from './SprintMethod';
import { SprintOverview, type SprintSheet } from './SprintOverview';

/** The Sprint tab and its sheets, from setup until the sprint is finished or quit. */
export function RunningSprintView({ sprint }: { sprint: Sprint }): ReactElement {
  const [sheet, setSheet] = useState<SprintSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  useReflectionAutoOpen(sprint);

  return (
    <>
      <SprintOverview sprint={sprint} onOpenSheet={setSheet} />
      {sheet?.kind === 'menu' && (
        <SprintMenuSheet
          sprint={sprint}
          onShowMethod={() => setSheet({ kind: 'method' })}
          onQuit={() => setSheet({ kind: 'quit' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'quit' && <QuitSheet sprint={sprint} onClose={closeSheet} />}
      {sheet?.kind === 'method' && (
        <Sheet title="How a sprint works" onClose={closeSheet}>
          <SprintMethod />
        </Sheet>
      )}
      {sheet?.kind === 'day' && (
        <DaySheet
          sprint={sprint}
          date={sheet.date}
          onLogTime={() => setSheet({ kind: 'log', date: sheet.date })}
          onSelectLog={(log) => setSheet({ kind: 'log', log })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'log' && (
        <LogTimeSheet sprint={sprint} log={sheet.log} date={sheet.date} onClose={closeSheet} />
      )}
    </>
  );
}
