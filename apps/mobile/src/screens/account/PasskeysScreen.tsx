import type { ReactElement } from 'react';
import { PasskeyList } from '../../components/account/PasskeyList';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  FormScreen,
  Skeleton,
  StackHeader,
} from '../../components/common';
import { describeError } from '../../formatting/errorText';
import { usePasskeyList, usePasskeyRegistration } from '../../hooks/account/usePasskeys';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { useServices } from '../../hooks/useServices';

const PASSKEY_EXPLANATION =
  'A passkey signs you in the way you unlock your phone, with no code to wait for.';

export function PasskeysScreen(): ReactElement {
  const isSupported = useServices().passkeys.isSupported();
  const { showToast } = useOverlays();
  const { data: passkeys, error, refetch } = usePasskeyList();
  const { addPasskey, isAdding, errorText } = usePasskeyRegistration(() =>
    showToast({ message: 'Passkey added' }),
  );

  function renderContent(): ReactElement {
    if (!passkeys) {
      return error ? (
        <EmptyState
          emoji="📡"
          title="We couldn’t load your passkeys"
          message={describeError(error)}
          action={{ title: 'Retry', onPress: refetch }}
        />
      ) : (
        <Skeleton height={160} />
      );
    }
    if (passkeys.length === 0) {
      return <EmptyState emoji="🔑" title="No passkeys yet" message={PASSKEY_EXPLANATION} />;
    }
    return (
      <>
        <AppText variant="label" colour="textSecondary">
          {PASSKEY_EXPLANATION}
        </AppText>
        <PasskeyList passkeys={passkeys} />
      </>
    );
  }

  const footer = passkeys && isSupported && (
    <>
      {errorText && <Banner icon="alert-circle-outline" tone="danger" message={errorText} />}
      <Button title="Add a passkey" icon="finger-print" isLoading={isAdding} onPress={addPasskey} />
    </>
  );

  return (
    <FormScreen header={<StackHeader title="Passkeys" />} footer={footer}>
      {renderContent()}
      {!isSupported && (
        <Banner
          icon="information-circle-outline"
          message="This phone can’t use passkeys. You sign in here with a code."
        />
      )}
    </FormScreen>
  );
}
