import { useCallback, useSyncExternalStore } from 'react';
import type { LocalValueDefinition, LocalValueUpdate } from '../../store/localValueStore';
import { useAccount } from './useAccount';

export { defineLocalValue } from '../../store/localValueStore';

/** Like `useState`, for a persisted value of the account that does not sync. */
export function useLocalValue<Value>(
  definition: LocalValueDefinition<Value>,
): [Value, (update: LocalValueUpdate<Value>) => void] {
  const { values } = useAccount().database;
  const value = useSyncExternalStore(values.changes.subscribe, () => values.getValue(definition));
  const setValue = useCallback(
    (update: LocalValueUpdate<Value>) => values.setValue(definition, update),
    [values, definition],
  );
  return [value, setValue];
}
