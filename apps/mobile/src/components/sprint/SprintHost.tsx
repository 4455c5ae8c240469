import type { ReactElement } from 'react';
import { useCurrentSprint } from '../../hooks/sprint/useCurrentSprint';
import { useReflectionStatus } from '../../hooks/sprint/useReflectionStatus';
import { LogTimeOffer } from './LogTimeOffer';

/** Serves the running sprint for as long as the session lasts, whichever screen is open. */
export function SprintHost(): ReactElement | null {
  const sprint = useCurrentSprint();
  useReflectionStatus(sprint);

  return sprint ? <LogTimeOffer key={sprint.id} sprint={sprint} /> : null;
}
