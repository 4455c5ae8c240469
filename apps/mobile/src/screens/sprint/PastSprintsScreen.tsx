import { listPastSprints } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import {
  EmptyState,
  ScreenFrame,
  StackHeader,
  useScreenContentStyle,
} from '../../components/common';
import { PastSprintRow } from '../../components/sprint/PastSprintRow';
import { useRecords } from '../../hooks/data/useRecords';
import type { RootScreenProps } from '../../navigation/routes';

export function PastSprintsScreen({ navigation }: RootScreenProps<'PastSprints'>): ReactElement {
  return (
    <ScreenFrame header={<StackHeader title="Past sprints" />}>
      <FlatList
        data={listPastSprints(useRecords('sprints'))}
        renderItem={({ item }) => <PastSprintRow sprint={item} />}
        initialNumToRender={8}
        windowSize={3}
        contentContainerStyle={useScreenContentStyle()}
        ListEmptyComponent={
          <EmptyState
            emoji="🏁"
            title="No past sprints yet"
            message="Each sprint you finish is kept here, with its hours, answers and PDF."
            action={{ title: 'Back to your sprint', onPress: () => navigation.goBack() }}
          />
        }
      />
    </ScreenFrame>
  );
}
