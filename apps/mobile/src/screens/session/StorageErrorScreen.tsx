import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FieldError } from '../../components/common';
import { SessionHeading } from '../../components/session/SessionHeading';
import { SessionLayout } from '../../components/session/SessionLayout';
import { useSessionActions } from '../../hooks/data/useSessionActions';
import { useSessionState } from '../../hooks/data/useSessionState';
import { SPACING } from '../../theme';

export function StorageErrorScreen(): ReactElement {
  const session = useSessionState();
  const { retry } = useSessionActions();
  const {
    mutate: retryLaunch,
    isPending,
    isSuccess: hasRetried,
  } = useMutation({ mutationFn: retry });

  if (session.status === 'storageError' && session.reason === 'newerFormat') {
    return (
      <SessionLayout>
        <SessionHeading title="Moonlap needs an update">
          A newer version saved the data on this phone. It’s all still there: update Moonlap in your
          app store to open it.
        </SessionHeading>
      </SessionLayout>
    );
  }
  return (
    <SessionLayout>
      <SessionHeading title="We couldn’t open your data">
        This phone’s storage didn’t answer. Nothing has been changed or deleted.
      </SessionHeading>
      {/* A retry that succeeds replaces this screen. */}
      {hasRetried && (
        <FieldError message="Still no luck. Free up some space or restart your phone, then try again." />
      )}
      <Button title="Try again" isLoading={isPending} onPress={retryLaunch} style={styles.action} />
    </SessionLayout>
  );
}

const styles = StyleSheet.create({ action: { marginTop: SPACING.sm } });
