import { listEndedSprints, listPastSprints } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRecords } from '../../hooks/data/useRecords';
import { Button, IconButton, Screen, SectionHeader, TabHeader } from '../common';
import { LastDecisionCard } from './LastDecisionCard';
import { OutcomeCard } from './OutcomeCard';
import { PastSprintRow } from './PastSprintRow';
import { SprintMethod } from './SprintMethod';

const RECENT_SPRINT_COUNT = 3;

/** The Sprint tab while none is running: the method at first, later the last outcome. */
export function BetweenSprintsView(): ReactElement {
  const navigation = useNavigation();
  const sprints = useRecords('sprints');
  const pastSprints = listPastSprints(sprints);
  const [lastSprint] = listEndedSprints(sprints);
  const openSetup = (): void => navigation.navigate('SprintSetup');

  return (
    <Screen>
      <TabHeader
        title="Sprint"
        overline={lastSprint ? 'Ready when you are' : 'Four weeks, one lap'}
        actions={
          <IconButton
            icon="add"
            variant="primary"
            accessibilityLabel="New sprint"
            onPress={openSetup}
          />
        }
      />
      {lastSprint ? <OutcomeCard sprint={lastSprint} /> : <SprintMethod />}
      <LastDecisionCard />
      <Button
        title={lastSprint ? 'Start the next sprint' : 'Start a sprint'}
        icon="flash"
        onPress={openSetup}
      />
      {pastSprints.length > 0 && (
        <SectionHeader
          title="Past sprints"
          action={
            pastSprints.length > RECENT_SPRINT_COUNT
              ? { title: 'See all', onPress: () => navigation.navigate('PastSprints') }
              : undefined
          }
        />
      )}
      {pastSprints.slice(0, RECENT_SPRINT_COUNT).map((sprint) => (
        <PastSprintRow key={sprint.id} sprint={sprint} />
      ))}
    </Screen>
  );
}
