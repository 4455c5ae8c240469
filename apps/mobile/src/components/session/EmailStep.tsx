import { hasErrorCode } from '@moonlap/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { describeError, formatWaitTime } from '../../formatting/errorText';
import { emailFormSchema } from '../../formatting/signInFields';
import type { CodeRequest } from '../../hooks/session/useCodeRequest';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Banner, Button, FieldError, FormTextField } from '../common';
import { PasskeySignInButton } from './PasskeySignInButton';
import { SessionHeading } from './SessionHeading';

const DELETION_TEXT = 'Your account and everything in it have been deleted.';

interface EmailStepProps {
  initialEmail: string;
  hasExpired: boolean;
  isAccountDeleted: boolean;
  codeRequest: CodeRequest;
  /** Called when a code for `email` can be entered. */
  onContinue(email: string): void;
}

export function EmailStep({
  initialEmail,
  hasExpired,
  isAccountDeleted,
  codeRequest,
  onContinue,
}: EmailStepProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const typedEmail = emailFormSchema.safeParse(useWatch({ control })).data?.email;
  const error = typedEmail === codeRequest.email ? codeRequest.error : null;
  const isWaiting = error !== null && codeRequest.waitSeconds > 0;
  const isRateLimited = hasErrorCode(error, 'rate_limited');
  const submitForm = handleSubmit(({ email }) =>
    codeRequest.sendCode(email, () => onContinue(email)),
  );

  useAnnouncement(isAccountDeleted ? DELETION_TEXT : undefined);

  return (
    <>
      {isAccountDeleted && (
        <Banner icon="checkmark-circle" tone="primary" message={DELETION_TEXT} />
      )}
      {hasExpired ? (
        <SessionHeading title="Please sign in again">
          Your session ended. Changes on this phone are kept, and sent once you’re back in.
        </SessionHeading>
      ) : (
        <SessionHeading title="Sign in or create an account" />
      )}
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      {error && (
        <FieldError
          message={describeError(error, { rate_limited: 'That’s too many codes for now.' })}
        />
      )}
      <Button
        title={
          isWaiting ? `Try again in ${formatWaitTime(codeRequest.waitSeconds)}` : 'Send me a code'
        }
        isDisabled={isWaiting}
        isLoading={codeRequest.isSending}
        onPress={submitForm}
      />
      {isRateLimited && (
        <Button
          title="I already have a code"
          variant="text"
          size="small"
          onPress={handleSubmit(({ email }) => onContinue(email))}
        />
      )}
      <PasskeySignInButton />
    </>
  );
}
