import type { User } from '@moonlap/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { ACCOUNT_QUERY_KEY } from './queryKeys';
import { useSessionManager } from './useSessionManager';

/** Returns a function that stores a user which the server returned, as after a purchase. */
export function useUpdateUser(): (user: User) => void {
  const manager = useSessionManager();
  const queryClient = useQueryClient();
  return useCallback(
    (user) => {
      // A refresh that started earlier would restore the previous user.
      void queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      manager.updateUser(user);
    },
    [manager, queryClient],
  );
}
