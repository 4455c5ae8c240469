import type { Sprint } from '@moonlap/api-client';
import { getCurrentSprint, getLocalDate, getPreviousSprint } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/data/useRecord';
import { useRecords } from '../../hooks/data/useRecords';
import { useSprintEnergy } from '../../hooks/sprint/useSprintEnergy';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { useSprintResults } from '../../hooks/sprint/useSprintResults';
import { AppText, Button, FormScreen, Skeleton, StackHeader } from '../common';
import { AnswersCard } from './AnswersCard';
import { ButtonPair } from './ButtonPair';
import { ComparisonCard } from './ComparisonCard';
import { EnergyCard } from './EnergyCard';
import { EnergyLogList } from './EnergyLogList';
import { ExportPdfButton } from './ExportPdfButton';
import { FactList } from './FactList';
import { HabitResultsCard } from './HabitResultsCard';
import { OutcomeCard } from './OutcomeCard';
import { SprintNotes } from './SprintNotes';

/** Everything about a sprint that has ended. */
export function SprintSummary({ sprint }: { sprint: Sprint }): ReactElement {
  const navigation = useNavigation();

  const { formatCycleDates, formatDate } = useSprintFormatter();
  const sprints = useRecords('sprints');
  const previousSprint =
    sprint.status === 'superseded' ? undefined : getPreviousSprint(sprints, sprint);
  const results = useSprintResults(sprint);
  const { logs } = useSprintEnergy(sprint);
  const lastExport = useRecord('reflectionExports', sprint.id);

  const footer = (
    <ButtonPair>
      <ExportPdfButton results={results} />
      {!getCurrentSprint(sprints) && (
        <Button title="Next sprint" onPress={() => navigation.navigate('SprintSetup')} />
      )}
    </ButtonPair>
  );

  return (
    <FormScreen header={<StackHeader title={formatCycleDates(sprint)} />} footer={footer}>
      <OutcomeCard sprint={sprint} />
      {results ? (
        <>
          <EnergyCard energies={results.report.energies}>
            <FactList facts={results.facts} />
          </EnergyCard>
          {previousSprint && (
            <ComparisonCard report={results.report} previousSprint={previousSprint} />
          )}
          <HabitResultsCard report={results.report} />
        </>
      ) : (
        <Skeleton height={320} />
      )}
      <AnswersCard sprintId={sprint.id} />
      <SprintNotes sprint={sprint} />
      {results && <EnergyLogList logs={logs} />}
      {lastExport && (
        <AppText variant="caption" colour="textSecondary" align="center">
          PDF last made on{' '}
          {formatDate(getLocalDate(new Date(lastExport.pdfCreatedAt)), 'dayMonthYear')}
        </AppText>
      )}
    </FormScreen>
  );
}
