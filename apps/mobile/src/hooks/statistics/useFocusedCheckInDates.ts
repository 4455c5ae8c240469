import type { HabitHistory } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useRecordStore } from '../data/useRecordStore';

/** Like `useAllCheckInDates`, but a change causes no render until the screen is focused. */
export function useFocusedCheckInDates(): HabitHistory['checkInDatesByHabitId'] {
  const store = useRecordStore();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, store.getAllCheckInDates);
}
