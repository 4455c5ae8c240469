import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { shallow } from 'zustand/shallow';
import { createFormatter, type Formatter } from '../formatting/formatter';
import { useServices } from './useServices';

const FormatterContext = createContext<Formatter | null>(null);

/** Reads the locale again at each foreground: Android changes it without restarting the app. */
export function FormatterProvider({ children }: PropsWithChildren): ReactElement {
  const { locale, appLifecycle } = useServices();
  const [settings, setSettings] = useState(() => locale.getSettings());

  useEffect(
    () =>
      appLifecycle.subscribe(() => {
        const current = locale.getSettings();
        setSettings((previous) => (shallow(previous, current) ? previous : current));
      }),
    [appLifecycle, locale],
  );

  const formatter = useMemo(() => createFormatter(settings), [settings]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter must be called inside <FormatterProvider>');
  }
  return formatter;
}
