import type { Sprint } from '@moonlap/api-client';
import { getSprintPhase, isSetupEditable } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/data/useToday';
import { useSprintEnding } from '../../hooks/sprint/useSprintEnding';
import { ListRow, Sheet } from '../common';

interface SprintMenuSheetProps {
  sprint: Sprint;
  onShowMethod(): void;
  onQuit(): void;
  onClose(): void;
}

export function SprintMenuSheet({
  sprint,
  onShowMethod,
  onQuit,
  onClose,
}: SprintMenuSheetProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { cancelSprint } = useSprintEnding(sprint.id);

  function closeBefore(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet title="Sprint options" onClose={onClose}>
      <View>
        {isSetupEditable(sprint, today) && (
          <ListRow
            icon="create-outline"
            title="Edit setup"
            onPress={closeBefore(() => navigation.navigate('SprintSetup', { sprintId: sprint.id }))}
          />
        )}
        <ListRow
          icon="albums-outline"
          title="Past sprints"
          onPress={closeBefore(() => navigation.navigate('PastSprints'))}
        />
        <ListRow icon="help-circle-outline" title="How a sprint works" onPress={onShowMethod} />
        {getSprintPhase(sprint, today) === 'upcoming' ? (
          <ListRow
            icon="close-circle-outline"
            title="Cancel sprint"
            isDestructive
            onPress={closeBefore(cancelSprint)}
          />
        ) : (
          <ListRow icon="flag-outline" title="Quit sprint" isDestructive onPress={onQuit} />
        )}
      </View>
    </Sheet>
  );
}
