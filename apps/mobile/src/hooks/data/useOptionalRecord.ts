import type { CollectionName, RecordOf } from '@moonlap/api-client';
import { useSyncExternalStore } from 'react';
import { subscribeToNothing } from './subscribeToNothing';
import { useOptionalAccount } from './useAccount';

/** Like `useRecord`, but also works while signed out, when it returns undefined. */
export function useOptionalRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): RecordOf<Name> | undefined {
  const store = useOptionalAccount()?.records;
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () =>
    store?.getRecord(collection, id),
  );
}
