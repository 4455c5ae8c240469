import { hasErrorCode, type Passkey } from '@moonlap/api-client';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { describeError } from '../../formatting/errorText';
import { PasskeyError } from '../../services/passkeys/passkeys';
import { useAccount } from '../data/useAccount';
import { useServices } from '../useServices';

const PASSKEYS_QUERY_KEY = ['passkeys'];

export function usePasskeyList({ isEnabled = true } = {}): UseQueryResult<Passkey[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    enabled: isEnabled,
    queryFn: async () => (await api.listPasskeys()).passkeys,
  });
}

export interface PasskeyRegistration {
  addPasskey(): void;
  isAdding: boolean;
  /** Undefined after a cancellation, which needs no message. */
  errorText: string | undefined;
}

export function usePasskeyRegistration(onAdded: () => void): PasskeyRegistration {
  const { api } = useAccount();
  const { passkeys } = useServices();
  const queryClient = useQueryClient();

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { ceremonyId, options } = await api.startPasskeyRegistration();
      const credential = await passkeys.createCredential(options);
      return api.finishPasskeyRegistration({ ceremonyId, credential, name: passkeys.deviceName });
    },
    onSuccess(passkey) {
      onAdded();
      queryClient.setQueryData<Passkey[]>(PASSKEYS_QUERY_KEY, (list = []) => [
        ...list.filter(({ id }) => id !== passkey.id),
        passkey,
      ]);
    },
  });
  const hasFailed =
    error !== null && !(error instanceof PasskeyError && error.reason === 'cancelled');

  return {
    addPasskey: () => mutate(),
    isAdding: isPending,
    errorText: hasFailed
      ? describeError(error, {
          not_found: 'Passkeys aren’t available right now.',
          quota_exceeded: 'Your account can’t hold more passkeys. Remove one first.',
        })
      : undefined,
  };
}

/** The mutation takes the passkey's id. A passkey that is already gone counts as removed. */
export function usePasskeyRemoval(): UseMutationResult<void, Error, string> {
  const { api } = useAccount();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (passkeyId) =>
      api.deletePasskey(passkeyId).catch((error: unknown) => {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }),
    onSuccess(_, passkeyId) {
      queryClient.setQueryData<Passkey[]>(PASSKEYS_QUERY_KEY, (list) =>
        list?.filter(({ id }) => id !== passkeyId),
      );
    },
  });
}
