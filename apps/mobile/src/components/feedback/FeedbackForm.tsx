import { zodResolver } from '@hookform/resolvers/zod';
import { INPUT_LIMITS } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { buildTextField } from '../../formatting/fieldSchemas';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import { useUser } from '../../hooks/data/useUser';
import type { FeedbackMessage } from '../../hooks/feedback/useFeedbackMessages';
import { useDraftGuard } from '../../hooks/ui/useDraftGuard';
import { SPACING } from '../../theme';
import {
  AppText,
  Banner,
  Button,
  FormScreen,
  FormTextField,
  SectionHeader,
  StackHeader,
} from '../common';
import { FeedbackCard } from './FeedbackCard';

const { min, max } = INPUT_LIMITS.feedbackMessage;
const feedbackFormSchema = z.object({
  message: buildTextField(
    INPUT_LIMITS.feedbackMessage,
    `Tell us a little more: at least ${min} characters.`,
  ),
});

interface FeedbackFormProps {
  /** Oldest first. */
  earlierMessages: FeedbackMessage[];
  onSubmit(message: string): void;
}

export function FeedbackForm({ earlierMessages, onSubmit }: FeedbackFormProps): ReactElement {
  const { email } = useUser();
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { message: '' },
    shouldFocusError: false,
  });
  useDraftGuard(formState.isDirty);
  // On a small phone the keyboard would cover the error below the tall field.
  const submitForm = handleSubmit(
    ({ message }) => onSubmit(message),
    () => Keyboard.dismiss(),
  );

  return (
    <FormScreen
      header={<StackHeader title="Feedback" isModal />}
      footer={<Button title="Send" icon="paper-plane" onPress={submitForm} />}
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="subtitle">
          A question or a suggestion?
        </AppText>
        <AppText colour="textSecondary">
          Tell us what you’re missing, or what got in your way. Any reply goes to {email}.
        </AppText>
      </View>
      <FormTextField
        control={control}
        name="message"
        label="Your message"
        placeholder="I’d love it if Moonlap could…"
        multiline
        maxGraphemes={max}
        style={styles.input}
      />
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. Your message will wait and go out when you’re back online."
        />
      )}
      {earlierMessages.length > 0 && (
        <View style={styles.earlierMessages}>
          <SectionHeader title="Your messages" />
          {[...earlierMessages].reverse().map((feedback) => (
            <FeedbackCard key={feedback.id} feedback={feedback} />
          ))}
        </View>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  input: { minHeight: 148, maxHeight: 220 },
  earlierMessages: { gap: SPACING.sm, marginTop: SPACING.md },
});
