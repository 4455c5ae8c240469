import type { Sprint } from '@moonlap/api-client';
import { isReflectionOpen } from '@moonlap/domain';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useToday } from '../data/useToday';
import { useOverlayState } from '../ui/overlayStore';

/** From day 22, opens the Reflection form when the screen gains focus: once, so that Back works. */
export function useReflectionAutoOpen(sprint: Sprint): void {
  const navigation = useNavigation();
  const isOpen = isReflectionOpen(sprint, useToday());
  const isCovered = useOverlayState((state) => state.openSheetCount > 0 || state.dialog !== null);
  const hasOpenedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isOpen && !isCovered && !hasOpenedRef.current) {
        hasOpenedRef.current = true;
        navigation.navigate('Reflection', { sprintId: sprint.id });
      }
    }, [isCovered, isOpen, navigation, sprint.id]),
  );
}
