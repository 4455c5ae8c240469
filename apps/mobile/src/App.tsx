import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './components/themes/ThemeProvider';
import { DataProvider } from './hooks/data/DataProvider';
import { FormatterProvider } from './hooks/useFormatter';
import { ServicesContext } from './hooks/useServices';
import { SessionGate } from './navigation/SessionGate';
import { CrashScreen } from './screens/session/CrashScreen';
import type { AppServices } from './services/appServices';
import { FONT_ASSETS } from './theme';

export function App({ services }: { services: AppServices }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DataProvider>
              <FormatterProvider>
                <ThemeProvider>
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={(error) => services.crashReporter.reportError(error)}
                  >
                    {(areFontsLoaded || fontError !== null) && <SessionGate />}
                  </ErrorBoundary>
                </ThemeProvider>
              </FormatterProvider>
            </DataProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
