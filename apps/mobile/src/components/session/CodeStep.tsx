import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMinutesAndSeconds } from '../../formatting/durationText';
import { describeError, formatWaitTime } from '../../formatting/errorText';
import { CODE_LENGTH } from '../../formatting/signInFields';
import type { CodeRequest } from '../../hooks/session/useCodeRequest';
import { useCodeSignIn } from '../../hooks/session/useCodeSignIn';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { SPACING } from '../../theme';
import { AppText, Button, FieldError } from '../common';
import { CodeField } from './CodeField';
import { SessionHeading } from './SessionHeading';

interface CodeStepProps {
  email: string;
  codeRequest: CodeRequest;
  onChangeEmail(): void;
}

export function CodeStep({ email, codeRequest, onChangeEmail }: CodeStepProps): ReactElement {
  const { showToast } = useOverlays();
  const { code, changeCode, submitCode, isSubmitting, error, waitSeconds } = useCodeSignIn(email);
  useHardwareBack(onChangeEmail);

  function resendCode(): void {
    codeRequest.sendCode(email, () => {
      changeCode('');
      showToast({ message: 'A new code is on its way. Check your spam folder too.' });
    });
  }

  return (
    <>
      <SessionHeading title="Check your e-mail">
        We sent a code to <AppText weight="bold">{email}</AppText>.
      </SessionHeading>
      <CodeField
        code={code}
        error={
          error
            ? describeError(error, { rate_limited: 'That’s too many tries for now.' })
            : undefined
        }
        onChangeText={changeCode}
      />
      <Button
        title={waitSeconds > 0 ? `Try again in ${formatWaitTime(waitSeconds)}` : 'Sign in'}
        isDisabled={code.length < CODE_LENGTH || waitSeconds > 0}
        isLoading={isSubmitting}
        onPress={submitCode}
      />
      <View style={styles.links}>
        <Button title="Change address" variant="text" size="small" onPress={onChangeEmail} />
        <Button
          title={
            codeRequest.waitSeconds > 0
              ? `Resend in ${formatMinutesAndSeconds(codeRequest.waitSeconds)}`
              : 'Resend code'
          }
          variant="text"
          size="small"
          isDisabled={codeRequest.waitSeconds > 0}
          isLoading={codeRequest.isSending}
          onPress={resendCode}
        />
      </View>
      {codeRequest.error && (
        <FieldError
          message={describeError(codeRequest.error, {
            rate_limited: 'That’s too many codes for now. Use the newest one you have.',
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    marginTop: -SPACING.xs,
  },
});
