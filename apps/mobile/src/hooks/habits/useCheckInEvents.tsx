import type { Habit } from '@moonlap/api-client';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

type CheckInListener = (habit: Habit) => void;

const CheckInListenersContext = createContext(new Set<CheckInListener>());

export function CheckInEventsProvider({ children }: PropsWithChildren): ReactElement {
  const [listeners] = useState(() => new Set<CheckInListener>());
  return <CheckInListenersContext value={listeners}>{children}</CheckInListenersContext>;
}

/** Calls `onCheckIn` when the user checks a habit off for today, and not for a synced check-in. */
export function useCheckInEvents(onCheckIn: CheckInListener): void {
  const listeners = useContext(CheckInListenersContext);
  const handleCheckIn = useEffectEvent(onCheckIn);

  useEffect(() => {
    const listener: CheckInListener = (habit) => handleCheckIn(habit);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners]);
}

export function useEmitCheckIn(): CheckInListener {
  const listeners = useContext(CheckInListenersContext);
  return (habit) => listeners.forEach((listener) => listener(habit));
}
