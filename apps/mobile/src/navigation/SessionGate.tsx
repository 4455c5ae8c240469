import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { OverlayLayers } from '../components/overlays/OverlayLayers';
import { useSessionState } from '../hooks/data/useSessionState';
import { FirstSyncScreen } from '../screens/session/FirstSyncScreen';
import { SignInScreen } from '../screens/session/SignInScreen';
import { StorageErrorScreen } from '../screens/session/StorageErrorScreen';
import { SignedInApp } from './SignedInApp';

/** Shows the screens that fit the session's status. The splash screen covers loading. */
export function SessionGate(): ReactElement | null {
  const { status } = useSessionState();
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (status === 'ready') {
    return <SignedInApp />;
  }
  return (
    <OverlayLayers>
      {status === 'signedOut' && <SignInScreen />}
      {status === 'firstSync' && <FirstSyncScreen />}
      {status === 'storageError' && <StorageErrorScreen />}
    </OverlayLayers>
  );
}
