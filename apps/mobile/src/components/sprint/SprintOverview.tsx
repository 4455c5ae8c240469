import type { EnergyLog, Sprint } from '@moonlap/api-client';
import { isReflectionOpen, type LocalDate } from '@moonlap/domain';
import { memo, type ReactElement } from 'react';
import { useToday } from '../../hooks/data/useToday';
import { useSprintEnergy } from '../../hooks/sprint/useSprintEnergy';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { IconButton, Screen, Skeleton, TabHeader } from '../common';
import { CycleMap } from './CycleMap';
import { EnergyAdvice } from './EnergyAdvice';
import { EnergyCard } from './EnergyCard';
import { EnergyLogList } from './EnergyLogList';
import { ReflectionPromptCard } from './ReflectionPromptCard';
import { StakesCard } from './StakesCard';

export type SprintSheet =
  | { kind: 'menu' | 'method' | 'quit' }
  | { kind: 'day'; date: LocalDate }
  | { kind: 'log'; log?: EnergyLog; date?: LocalDate };

interface SprintOverviewProps {
  sprint: Sprint;
  onOpenSheet(sheet: SprintSheet): void;
}

/** Memoised, so that opening a sheet does not render the cycle map again. */
export const SprintOverview = memo(function SprintOverview({
  sprint,
  onOpenSheet,
}: SprintOverviewProps): ReactElement {
  const isInReflection = isReflectionOpen(sprint, useToday());
  const { logs, energies, isLoading } = useSprintEnergy(sprint);
  const { formatCycleDates, formatStatus } = useSprintFormatter();

  return (
    <Screen>
      <TabHeader
        overline={formatCycleDates(sprint)}
        title={isInReflection ? 'Reflection' : formatStatus(sprint)}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel="Sprint options"
            onPress={() => onOpenSheet({ kind: 'menu' })}
          />
        }
      />
      {isInReflection && <ReflectionPromptCard sprint={sprint} />}
      {isLoading ? (
        <Skeleton height={262} />
      ) : (
        <EnergyCard energies={energies}>
          <EnergyAdvice
            sprint={sprint}
            energies={energies}
            onLogTime={() => onOpenSheet({ kind: 'log' })}
          />
        </EnergyCard>
      )}
      <CycleMap
        sprint={sprint}
        logs={logs}
        onSelectDate={(date) => onOpenSheet({ kind: 'day', date })}
      />
      <StakesCard sprint={sprint} />
      {!isLoading && (
        <EnergyLogList logs={logs} onSelect={(log) => onOpenSheet({ kind: 'log', log })} />
      )}
    </Screen>
  );
});
