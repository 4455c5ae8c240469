import { useEffect, useState, type ReactElement } from 'react';
import { AppText, Button, FieldError, SectionHeader } from '../../src/components/common';
import { schedulePasskeyOffer } from '../../src/hooks/account/usePasskeyOffer';
import { useSessionManager } from '../../src/hooks/data/useSessionManager';
import { useServices } from '../../src/hooks/useServices';
import { createDevClient } from '../devClient';
import { useDevAction } from './useDevAction';

const TEST_LOGINS = ['free@moonlap.test', 'premium@moonlap.test'];

interface SignInSectionProps {
  /** The address of the last code request, if any. */
  codeEmail: string | null;
  onSignedIn(): void;
}

export function SignInSection({ codeEmail, onSignedIn }: SignInSectionProps): ReactElement {
  const { httpClient } = useServices();
  const manager = useSessionManager();
  const { runAction, errorMessage } = useDevAction();
  const [code, setCode] = useState<string | null>(null);

  useEffect(() => {
    if (codeEmail !== null) {
      createDevClient(httpClient)
        .getSignInCode(codeEmail)
        .then(setCode, () => setCode(null));
    }
  }, [httpClient, codeEmail]);

  async function signInWithCode(email: string, mailedCode: string): Promise<void> {
    await manager.startSession(await manager.publicApi.verifyCode({ email, code: mailedCode }));
    schedulePasskeyOffer(manager);
    onSignedIn();
  }

  async function signInAsTestLogin(email: string): Promise<void> {
    await manager.startSession(await createDevClient(httpClient).signIn(email));
    onSignedIn();
  }

  return (
    <>
      <SectionHeader title="Newest mailed code" />
      <AppText variant="label" colour="textSecondary">
        {code === null
          ? 'Ask for a code on the sign-in screen, and it appears here.'
          : `Sent to ${codeEmail}`}
      </AppText>
      {codeEmail !== null && code !== null && (
        <Button
          title={`Enter ${code}`}
          icon="mail-open-outline"
          onPress={() => runAction(() => signInWithCode(codeEmail, code))}
        />
      )}
      <SectionHeader title="Test logins" />
      {TEST_LOGINS.map((email) => (
        <Button
          key={email}
          title={email}
          variant="secondary"
          size="small"
          onPress={() => runAction(() => signInAsTestLogin(email))}
        />
      ))}
      <FieldError message={errorMessage} />
    </>
  );
}
