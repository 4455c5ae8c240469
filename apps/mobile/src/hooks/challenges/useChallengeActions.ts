import { hasErrorCode, type Challenge, type CreateChallengeRequest } from '@moonlap/api-client';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { describeError } from '../../formatting/errorText';
import { useAccount } from '../data/useAccount';
import { useGetToday } from '../data/useGetToday';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';
import { CHALLENGES_QUERY_KEY } from './useChallengeList';

const ERROR_TEXTS = { not_found: 'This challenge was withdrawn.' };

type ChallengeMutation = UseMutationResult<void, Error, Challenge>;

/** Returns a mutation that reloads the list afterwards, and shows its failure as a toast. */
function useChallengeMutation(
  mutationFn: (challenge: Challenge) => Promise<void>,
): ChallengeMutation {
  const queryClient = useQueryClient();
  const { showToast } = useOverlays();
  return useMutation({
    mutationFn,
    onError: (error) => showToast({ message: describeError(error, ERROR_TEXTS) }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: CHALLENGES_QUERY_KEY }),
  });
}

/** At the habit limit the paywall opens, and a purchase finishes the join. */
export function useJoinChallenge(): ChallengeMutation {
  const { api, records, sync } = useAccount();
  const getToday = useGetToday();
  const { showPaywall, showToast } = useOverlays();

  async function joinChallenge(challenge: Challenge): Promise<void> {
    const { habit } = await api.joinChallenge(challenge.id, { today: getToday() });
    records.applyServerRecord('habits', habit);
    showToast({ message: `You’re in! “${habit.name}” is now on Today.` });
  }

  return useChallengeMutation(async (challenge) => {
    // The server counts habits, so it must first learn of one that was archived or created here.
    await sync.syncNow();
    try {
      await joinChallenge(challenge);
    } catch (error) {
      if (!hasErrorCode(error, 'habit_limit_reached')) {
        throw error;
      }
      if (await showPaywall('habitLimit')) {
        await joinChallenge(challenge);
      }
    }
  });
}

export function useWithdrawChallenge(): ChallengeMutation {
  const { api } = useAccount();
  const { showDialog, showToast } = useOverlays();
  return useChallengeMutation(async ({ id, title }) => {
    const isConfirmed = await showDialog({
      title: `Withdraw “${title}”?`,
      message: 'Nobody else can join it. Everyone taking part keeps their habit, and so do you.',
      confirmTitle: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.withdrawChallenge(id);
      showToast({ message: 'Challenge withdrawn.' });
    }
  });
}

export function useReportChallenge(): ChallengeMutation {
  const { api } = useAccount();
  const { showDialog, showToast } = useOverlays();
  return useChallengeMutation(async ({ id, title }) => {
    const isConfirmed = await showDialog({
      title: `Report “${title}”?`,
      message:
        'It disappears from your list, and we take a look. Its creator isn’t told who reported it.',
      confirmTitle: 'Report',
      isDestructive: true,
    });
    if (isConfirmed) {
      await api.reportChallenge(id);
      showToast({ message: 'Thank you. We’ll take a look.' });
    }
  });
}

export function useCreateChallenge(): UseMutationResult<
  Challenge,
  Error,
  Omit<CreateChallengeRequest, 'id'>
> {
  const { api } = useAccount();
  const { generateUuid } = useServices();
  // A retry with the same values keeps its id, so that a lost response creates nothing twice.
  const idsByValuesRef = useRef<Record<string, string>>({});
  return useMutation({
    mutationFn: (values) =>
      api.createChallenge({
        ...values,
        id: (idsByValuesRef.current[JSON.stringify(values)] ??= generateUuid()),
      }),
  });
}
