import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ProgressBar } from '../../components/common';
import { SessionHeading } from '../../components/session/SessionHeading';
import { SessionLayout } from '../../components/session/SessionLayout';
import { useSessionActions } from '../../hooks/data/useSessionActions';
import type { SyncFailure } from '../../hooks/data/useSyncFailure';
import { useFirstSync } from '../../hooks/session/useFirstSync';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { SPACING, useTheme } from '../../theme';

/** Keeps the bar visible before the first page arrives. */
const MIN_BAR_FRACTION = 0.04;

const FAILURE_TEXTS: Record<SyncFailure, string> = {
  unreachable:
    'Moonlap needs a connection once, to fetch your account. If this Wi-Fi has a sign-in page, open that first.',
  server: 'The problem is on our side, and nothing is lost. Please try again in a moment.',
  clockMismatch: 'Your phone’s date looks wrong. Set it to automatic and try again.',
  storage: 'Moonlap couldn’t save to this phone. Free up some space and try again.',
  unexpected: 'Something went wrong, and nothing is lost. Please try again.',
};

export function FirstSyncScreen(): ReactElement {
  const { colours } = useTheme();
  const { retry, signOut } = useSessionActions();
  const { progress, error, isRetrying } = useFirstSync();
  const percent = Math.round(progress * 100);
  useAnnouncement(error ? FAILURE_TEXTS[error] : undefined);

  return (
    <SessionLayout>
      {error ? (
        <>
          <SessionHeading title="We couldn’t fetch your account">
            {FAILURE_TEXTS[error]}
          </SessionHeading>
          <Button title="Try again" isLoading={isRetrying} onPress={retry} style={styles.action} />
        </>
      ) : (
        <>
          <SessionHeading title="Getting everything ready">
            Fetching your account to this phone. After this, Moonlap works offline too.
          </SessionHeading>
          <View
            accessible
            role="progressbar"
            accessibilityLabel="Fetching your account"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.progress}
          >
            <ProgressBar
              fraction={Math.max(progress, MIN_BAR_FRACTION)}
              height={10}
              trackColour={colours.border}
            />
            <AppText variant="label" weight="semiBold" colour="textSecondary" align="right">
              {percent}%
            </AppText>
          </View>
        </>
      )}
      <Button
        title="Sign out"
        variant="text"
        size="small"
        onPress={() => signOut({ keepUnsentChanges: true })}
      />
    </SessionLayout>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: SPACING.sm },
  progress: { gap: SPACING.sm, marginTop: SPACING.lg },
});
