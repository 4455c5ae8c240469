import { useState, type ReactElement } from 'react';
import { CodeStep } from '../../components/session/CodeStep';
import { EmailStep } from '../../components/session/EmailStep';
import { SessionLayout } from '../../components/session/SessionLayout';
import { useSessionState } from '../../hooks/data/useSessionState';
import { useCodeRequest } from '../../hooks/session/useCodeRequest';

export function SignInScreen(): ReactElement {
  const session = useSessionState();
  const {
    hasExpired = false,
    lastEmail = null,
    isAccountDeleted = false,
  } = session.status === 'signedOut' ? session : {};
  const codeRequest = useCodeRequest();
  const [codeEmail, setCodeEmail] = useState<string | null>(null);

  return (
    <SessionLayout>
      {codeEmail === null ? (
        // The key resets the form when `lastEmail` is cleared, as an account deletion does.
        <EmailStep
          key={lastEmail}
          initialEmail={codeRequest.email ?? lastEmail ?? ''}
          hasExpired={hasExpired}
          isAccountDeleted={isAccountDeleted}
          codeRequest={codeRequest}
          onContinue={setCodeEmail}
        />
      ) : (
        <CodeStep
          email={codeEmail}
          codeRequest={codeRequest}
          onChangeEmail={() => setCodeEmail(null)}
        />
      )}
    </SessionLayout>
  );
}
