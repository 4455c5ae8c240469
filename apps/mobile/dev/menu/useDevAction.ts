import { useState } from 'react';

export interface DevAction {
  runAction(action: () => Promise<void>): Promise<void>;
  /** The technical message of the last failure. */
  errorMessage: string | undefined;
}

export function useDevAction(): DevAction {
  const [errorMessage, setErrorMessage] = useState<string>();
  return {
    errorMessage,
    async runAction(action) {
      setErrorMessage(undefined);
      await action().catch((error: unknown) => setErrorMessage(String(error)));
    },
  };
}
