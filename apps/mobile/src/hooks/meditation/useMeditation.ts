import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../useServices';
import { MeditationController, type MeditationState } from './meditationController';

/** Returns a session that lasts as long as the component, and keeps the screen awake while it runs. */
export function useMeditation(): { controller: MeditationController; state: MeditationState } {
  const { audio, clock, keepAwake } = useServices();
  const [controller] = useState(() => new MeditationController(audio, clock));
  const state = useStore(
    controller.state,
    useShallow((currentState) => currentState),
  );
  const isRunning = state.status === 'running';

  useEffect(() => controller.connectAudio(), [controller]);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [isRunning, keepAwake]);

  return { controller, state };
}
