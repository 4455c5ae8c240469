import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, Screen, StackHeader } from '../common';

/** Stands in for a screen whose sprint was removed or changed since it was opened. */
export function SprintUnavailable({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        emoji="🌙"
        title={title}
        message={message}
        action={{ title: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
