import { useEffect, useRef } from 'react';

/** Returns a function that aborts the previous signal and returns a new one. Unmounting aborts too. */
export function useTaskSignal(): () => AbortSignal {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return () => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };
}
