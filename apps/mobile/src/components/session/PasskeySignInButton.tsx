import type { ReactElement } from 'react';
import { usePasskeySignIn } from '../../hooks/session/usePasskeySignIn';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { AppText, Banner, Button } from '../common';

export function PasskeySignInButton(): ReactElement | null {
  const { isSupported, signIn, isSigningIn, errorText } = usePasskeySignIn();
  useAnnouncement(errorText);

  if (!isSupported) {
    return null;
  }
  return (
    <>
      <AppText variant="label" colour="textSecondary" align="center">
        or
      </AppText>
      <Button
        title="Use a passkey"
        icon="finger-print"
        variant="secondary"
        isLoading={isSigningIn}
        onPress={signIn}
      />
      {errorText && <Banner icon="information-circle-outline" message={errorText} />}
    </>
  );
}
