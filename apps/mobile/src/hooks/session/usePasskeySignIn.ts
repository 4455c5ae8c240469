import { useMutation } from '@tanstack/react-query';
import { describeError } from '../../formatting/errorText';
import { PasskeyError } from '../../services/passkeys/passkeys';
import { useApi } from '../data/useApi';
import { useSessionActions } from '../data/useSessionActions';
import { useServices } from '../useServices';

const FALLBACK_TEXT = 'Sign in with a code instead.';

export interface PasskeySignIn {
  isSupported: boolean;
  signIn(): void;
  isSigningIn: boolean;
  errorText: string | undefined;
}

function describeSignInError(error: Error): string {
  if (error instanceof PasskeyError) {
    // iOS also reports a missing passkey as a cancellation.
    return `${error.reason === 'cancelled' ? 'No passkey was used.' : describeError(error)} ${FALLBACK_TEXT}`;
  }
  return describeError(error, {
    invalid_passkey: `Moonlap doesn’t know that passkey. ${FALLBACK_TEXT}`,
    not_found: `Passkeys aren’t available right now. ${FALLBACK_TEXT}`,
  });
}

export function usePasskeySignIn(): PasskeySignIn {
  const api = useApi();
  const { passkeys } = useServices();
  const { startSession } = useSessionActions();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { ceremonyId, options } = await api.startPasskeySignIn();
      const credential = await passkeys.getCredential(options);
      await startSession(await api.finishPasskeySignIn({ ceremonyId, credential }));
    },
  });

  return {
    isSupported: passkeys.isSupported(),
    signIn: () => mutate(),
    isSigningIn: isPending,
    errorText: error ? describeSignInError(error) : undefined,
  };
}
