import { zodResolver } from '@hookform/resolvers/zod';
import { INPUT_LIMITS } from '@moonlap/domain';
import { type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  EmojiBadge,
  EmojiPicker,
  FormScreen,
  FormTextField,
  ListGroup,
  ListRow,
  StackHeader,
  Toggle,
} from '../../components/common';
import { describeError } from '../../formatting/errorText';
import { buildNumberField, buildTextField } from '../../formatting/fieldSchemas';
import { useCreateChallenge, useJoinChallenge } from '../../hooks/challenges/useChallengeActions';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import { useDraftGuard } from '../../hooks/ui/useDraftGuard';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme';

const SUGGESTED_DAYS = ['7', '14', '21', '30', '100'];

const challengeFormSchema = z.object({
  title: buildTextField(INPUT_LIMITS.challengeTitle, 'Give your challenge a title.'),
  icon: z.string(),
  days: buildNumberField(INPUT_LIMITS.challengeDays, { isInteger: true }),
  shared: z.boolean(),
});

export function ChallengeEditorScreen({
  navigation,
}: RootScreenProps<'ChallengeEditor'>): ReactElement {
  const isOnline = useIsOnline();
  const create = useCreateChallenge();
  const join = useJoinChallenge();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(challengeFormSchema),
    defaultValues: { title: '', icon: '🎯', days: '21', shared: true },
  });
  const icon = useController({ control, name: 'icon' }).field;
  const days = useController({ control, name: 'days' }).field;
  const shared = useController({ control, name: 'shared' }).field;
  const releaseDraft = useDraftGuard(formState.isDirty);

  const createAndJoin = handleSubmit((values) =>
    create.mutate(values, {
      onSuccess(challenge) {
        join.mutate(challenge);
        releaseDraft();
        navigation.goBack();
      },
    }),
  );

  return (
    <FormScreen
      header={<StackHeader title="New challenge" isModal />}
      footer={
        <Button
          title="Create and join"
          isDisabled={!isOnline}
          isLoading={create.isPending || create.isSuccess}
          onPress={createAndJoin}
        />
      }
    >
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="You’re offline. Connect to create a challenge."
        />
      )}
      {isOnline && create.error && (
        <Banner icon="alert-circle-outline" tone="danger" message={describeError(create.error)} />
      )}
      <View style={styles.titleRow}>
        <EmojiBadge emoji={icon.value} size={56} />
        <FormTextField
          control={control}
          name="title"
          label="Title"
          isLabelHidden
          placeholder="Name your challenge"
          maxGraphemes={INPUT_LIMITS.challengeTitle.max}
          containerStyle={styles.title}
        />
      </View>
      <EmojiPicker value={icon.value} onChange={icon.onChange} />
      <FormTextField control={control} name="days" label="Length" unit="days" inputMode="numeric" />
      <ChipRow>
        {SUGGESTED_DAYS.map((dayCount) => (
          <Chip
            key={dayCount}
            title={dayCount}
            accessibilityLabel={`${dayCount} days`}
            isSelected={days.value === dayCount}
            onPress={() => days.onChange(dayCount)}
            style={styles.chip}
          />
        ))}
      </ChipRow>
      <ListGroup>
        <ListRow
          icon="people-outline"
          title="Share with everyone"
          subtitle={
            shared.value
              ? 'Anyone can see and join it. Your address stays private.'
              : 'Only you can see it.'
          }
          trailing={
            <Toggle
              accessibilityLabel="Share with everyone"
              isOn={shared.value}
              onChange={shared.onChange}
            />
          }
        />
      </ListGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1, paddingTop: 2 },
  chip: { flexGrow: 1 },
});
