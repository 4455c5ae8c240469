import type { EnergyLog, Sprint } from '@moonlap/api-client';
import { isReflectionOpen, type LocalDate } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../hooks/data/useToday';
import { useReflectionAutoOpen } from '../../hooks/sprint/useReflectionAutoOpen';
import { useSprintEnergy } from '../../hooks/sprint/useSprintEnergy';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { IconButton, Screen, Sheet, Skeleton, TabHeader } from '../common';
import { CycleMap } from './CycleMap';
import { DaySheet } from './DaySheet';
import { EnergyAdvice } from './EnergyAdvice';
import { EnergyCard } from './EnergyCard';
import { EnergyLogList } from './EnergyLogList';
import { LogTimeSheet } from './LogTimeSheet';
import { QuitSheet } from './QuitSheet';
import { ReflectionPromptCard } from './ReflectionPromptCard';
import { SprintMenuSheet } from './SprintMenuSheet';
import { SprintMethod } from './SprintMethod';
import { StakesCard } from './StakesCard';

type OpenSheet =
  | { kind: 'menu' | 'method' | 'quit' }
  | { kind: 'day'; date: LocalDate }
  | { kind: 'log'; log?: EnergyLog; date?: LocalDate };

/** The Sprint tab from setup until the sprint is finished or quit. */
export function RunningSprintView({ sprint }: { sprint: Sprint }): ReactElement {
  const today = useToday();
  const { logs, energies, isLoading } = useSprintEnergy(sprint);
  const { formatCycleDates, formatStatus } = useSprintFormatter();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const editLog = (log: EnergyLog): void => setSheet({ kind: 'log', log });
  useReflectionAutoOpen(sprint);

  return (
    <>
      <Screen>
        <TabHeader
          overline={formatCycleDates(sprint)}
          title={formatStatus(sprint)}
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              accessibilityLabel="Sprint options"
              onPress={() => setSheet({ kind: 'menu' })}
            />
          }
        />
        {isReflectionOpen(sprint, today) && <ReflectionPromptCard sprint={sprint} />}
        {isLoading ? (
          <Skeleton height={262} />
        ) : (
          <EnergyCard energies={energies}>
            <EnergyAdvice
              sprint={sprint}
              energies={energies}
              onLogTime={() => setSheet({ kind: 'log' })}
            />
          </EnergyCard>
        )}
        <CycleMap
          sprint={sprint}
          logs={logs}
          onSelectDate={(date) => setSheet({ kind: 'day', date })}
        />
        <StakesCard sprint={sprint} />
        {!isLoading && <EnergyLogList logs={logs} onSelect={editLog} />}
      </Screen>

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
          logs={logs}
          onLogTime={() => setSheet({ kind: 'log', date: sheet.date })}
          onSelectLog={editLog}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'log' && (
        <LogTimeSheet sprint={sprint} log={sheet.log} date={sheet.date} onClose={closeSheet} />
      )}
    </>
  );
}
