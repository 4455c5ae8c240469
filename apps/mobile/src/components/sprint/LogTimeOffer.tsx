import type { Sphere, Sprint } from '@moonlap/api-client';
import { getSprintPhase, SPHERE_NAMES } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { useGetToday } from '../../hooks/data/useGetToday';
import { useCheckInEvents } from '../../hooks/habits/useCheckInEvents';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { LogTimeSheet } from './LogTimeSheet';

/** During the action days, follows a check-in with an offer to log time for the habit's sphere. */
export function LogTimeOffer({ sprint }: { sprint: Sprint }): ReactElement | null {
  const getToday = useGetToday();
  const { showToast } = useOverlays();
  const [acceptedSphere, setAcceptedSphere] = useState<Sphere | null>(null);

  useCheckInEvents(({ name, sphere }) => {
    if (sphere && getSprintPhase(sprint, getToday()) === 'action') {
      showToast({
        message: `${name} counts towards ${SPHERE_NAMES[sphere]}.`,
        action: { title: 'Log time', onPress: () => setAcceptedSphere(sphere) },
      });
    }
  });

  return (
    acceptedSphere && (
      <LogTimeSheet
        sprint={sprint}
        sphere={acceptedSphere}
        onClose={() => setAcceptedSphere(null)}
      />
    )
  );
}
