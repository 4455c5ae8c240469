import { ApiError, hasErrorCode, type Session } from '@moonlap/api-client';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { CODE_LENGTH, extractCode } from '../../formatting/signInFields';
import { schedulePasskeyOffer } from '../account/usePasskeyOffer';
import { useSessionManager } from '../data/useSessionManager';
import { useCountdown } from './useCountdown';

export interface CodeSignIn {
  code: string;
  /** Takes the field's raw text, and submits once it holds a whole code. */
  changeCode(text: string): void;
  submitCode(): void;
  isSubmitting: boolean;
  error: Error | null;
  /** The remainder of the server's `Retry-After`. */
  waitSeconds: number;
}

export function useCodeSignIn(email: string): CodeSignIn {
  const manager = useSessionManager();
  const [code, setCode] = useState('');
  const { remainingSeconds, startCountdown } = useCountdown();
  // A code works once, so a retry after a failed storage write reuses its session.
  const sessionRef = useRef<Session>(null);

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(submittedCode: string) {
      sessionRef.current ??= await manager.publicApi.verifyCode({ email, code: submittedCode });
      await manager.startSession(sessionRef.current);
      schedulePasskeyOffer(manager);
    },
    onError(cause) {
      if (hasErrorCode(cause, 'invalid_code')) {
        setCode('');
      } else if (cause instanceof ApiError) {
        startCountdown(cause.retryAfterSeconds ?? 0);
      }
    },
  });

  function changeCode(text: string): void {
    if (isPending) {
      return;
    }
    const nextCode = extractCode(text, code);
    setCode(nextCode);
    if (remainingSeconds > 0) {
      return;
    }
    if (nextCode.length === CODE_LENGTH) {
      mutate(nextCode);
    } else {
      reset();
    }
  }

  return {
    code,
    changeCode,
    submitCode: () => mutate(code),
    isSubmitting: isPending,
    error,
    waitSeconds: remainingSeconds,
  };
}
