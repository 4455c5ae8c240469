import type { PlanContext } from '@moonlap/domain';
import { useMemo } from 'react';
import { useIsPremium } from '../data/useIsPremium';
import { useRemoteConfig } from '../data/useRemoteConfig';
import { useToday } from '../data/useToday';

export function usePlanContext(): PlanContext {
  const isPremium = useIsPremium();
  const today = useToday();
  const { freeChallengesUntil } = useRemoteConfig();
  return useMemo(
    () => ({ isPremium, today, freeChallengesUntil }),
    [isPremium, today, freeChallengesUntil],
  );
}
