import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { PasskeyOfferHost } from '../components/account/PasskeyOfferHost';
import { FeedbackQueueHost } from '../components/feedback/FeedbackQueueHost';
import { OverlayLayers } from '../components/overlays/OverlayLayers';
import { PaywallHost } from '../components/paywall/PaywallHost';
import { ReminderHost } from '../components/reminders/ReminderHost';
import { SprintHost } from '../components/sprint/SprintHost';
import { CheckInEventsProvider } from '../hooks/habits/useCheckInEvents';
import { useTemporaryFileCleanup } from '../hooks/useTemporaryFileCleanup';
import { useTheme, type Theme } from '../theme';
import { RootNavigator } from './RootNavigator';

function buildNavigationTheme({ isDark, colours }: Theme): NavigationTheme {
  const { primary, background, surface, text, border, danger } = colours;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}

/** The screens of a session, and the hosts that work for as long as it lasts. */
export function SignedInApp(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  useTemporaryFileCleanup();

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <CheckInEventsProvider>
        <OverlayLayers>
          <RootNavigator />
          <FeedbackQueueHost />
          <SprintHost />
          <PasskeyOfferHost />
          <PaywallHost />
          <ReminderHost />
        </OverlayLayers>
      </CheckInEventsProvider>
    </NavigationContainer>
  );
}
