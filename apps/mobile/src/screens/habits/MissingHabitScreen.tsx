import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, Screen, StackHeader } from '../../components/common';

/** Replaces a screen whose habit was deleted, for example on another device. */
export function MissingHabitScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        emoji="🍃"
        title="This habit was deleted"
        message="Its check-ins went with it."
        action={{ title: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
