import { isReflectionOpen, type ReminderSubject } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { ReminderIntent } from '../../reminders/handlePress';
import { useGetToday } from '../data/useGetToday';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlayState } from '../ui/overlayStore';
import { useExplainRefusal } from './useExplainRefusal';
import { useReminderController } from './useReminderController';

/** Carries out what a press on a notification asked for, also one from before the screens mounted. */
export function useReminderIntents(): void {
  const navigation = useNavigation();
  const controller = useReminderController();
  const store = useRecordStore();
  const getToday = useGetToday();
  const explainRefusal = useExplainRefusal();
  const pendingIntent = useStore(controller.state, (state) => state.intent);
  // Opening another screen closes a sheet, so the intent waits for its draft to be saved or discarded.
  const hasSheetDraft = useOverlayState((state) => state.draftSheetCount > 0);

  /** Stays on the current screen if the record was deleted since the reminder was delivered. */
  function openSubject(subject: ReminderSubject): void {
    if (subject.kind === 'water') {
      navigation.navigate('Water');
    } else if (subject.kind === 'habit' && store.getRecord('habits', subject.habitId)) {
      navigation.navigate('HabitDetail', { habitId: subject.habitId });
    } else if (subject.kind === 'sprint') {
      const sprint = store.getRecord('sprints', subject.sprintId);
      if (sprint && isReflectionOpen(sprint, getToday())) {
        navigation.navigate('Reflection', { sprintId: sprint.id });
      }
    }
  }

  const handleIntent = useEffectEvent((intent: ReminderIntent) => {
    controller.state.setState({ intent: null });
    if (intent.type === 'open') {
      openSubject(intent.subject);
    } else {
      void explainRefusal(intent.refusal);
    }
  });

  useEffect(() => {
    if (pendingIntent && !hasSheetDraft) {
      handleIntent(pendingIntent);
    }
  }, [pendingIntent, hasSheetDraft]);
}
