import { ApiError } from '@moonlap/api-client';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../data/useApi';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export interface CodeRequest {
  sendCode(email: string, onSent: () => void): void;
  /** The address of the last request. `error` and `waitSeconds` apply to it alone. */
  email: string | undefined;
  isSending: boolean;
  error: Error | null;
  /** The time until another code may be requested, after a sent code or a `Retry-After`. */
  waitSeconds: number;
}

export function useCodeRequest(): CodeRequest {
  const api = useApi();
  const { remainingSeconds, startCountdown } = useCountdown();
  const { mutate, variables, isPending, isSuccess, error } = useMutation({
    mutationFn: (email: string) => api.requestCode({ email }),
    onSuccess: () => startCountdown(RESEND_DELAY_SECONDS),
    onError: (cause) =>
      startCountdown(cause instanceof ApiError ? (cause.retryAfterSeconds ?? 0) : 0),
  });

  function sendCode(email: string, onSent: () => void): void {
    const isWaiting = email === variables && remainingSeconds > 0;
    if (isWaiting && isSuccess) {
      // The code that was just sent is still valid, and a new one would replace it.
      onSent();
    } else if (!isWaiting && !isPending) {
      mutate(email, { onSuccess: onSent });
    }
  }

  return { sendCode, email: variables, isSending: isPending, error, waitSeconds: remainingSeconds };
}
