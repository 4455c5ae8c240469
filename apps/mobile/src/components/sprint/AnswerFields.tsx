import {
  countMissingAnswers,
  INPUT_LIMITS,
  REFLECTION_QUESTIONS,
  type AnswerKey,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasStorageError } from '../../hooks/data/useHasStorageError';
import { isAnswerTooLong, type ReflectionDraft } from '../../hooks/sprint/useReflectionDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING, useTheme } from '../../theme';
import { AppText, Banner, Icon, TextField } from '../common';

const MAX_LENGTH = INPUT_LIMITS.reflectionAnswer.max;
/** The counter appears only near the limit. */
const COUNTER_LENGTH = MAX_LENGTH * 0.9;

const PLACEHOLDERS: Record<AnswerKey, string> = {
  done: 'The big things and the small ones',
  notDone: 'What stayed a plan',
  why: 'What helped, and what got in the way',
  change: 'One thing to do differently next time',
};

/** Indexed by the number of missing answers. */
const PROGRESS_TEXTS = [
  'ready to finish',
  'one answer to go',
  'two answers to go',
  'three answers to go',
  'four answers to go',
];

export function AnswerFields({ draft }: { draft: ReflectionDraft }): ReactElement {
  const { colours } = useTheme();
  const { formatNumber } = useFormatter();
  const hasStorageError = useHasStorageError();
  const { answers, hasUnsavedText, changeAnswer, releaseAnswer } = draft;

  return (
    <>
      {REFLECTION_QUESTIONS.map(({ key, question }, index) => (
        <TextField
          key={key}
          label={`${index + 1} · ${question}`}
          accessibilityLabel={question}
          placeholder={PLACEHOLDERS[key]}
          multiline
          value={answers[key]}
          onChangeText={(text) => changeAnswer(key, text)}
          onBlur={() => releaseAnswer(key)}
          maxGraphemes={answers[key].length > COUNTER_LENGTH ? MAX_LENGTH : undefined}
          error={
            isAnswerTooLong(answers[key])
              ? `Only the first ${formatNumber(MAX_LENGTH)} characters are saved.`
              : undefined
          }
          style={styles.input}
        />
      ))}
      {hasStorageError ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          message="Your answers can’t be saved on this phone right now. Free up some space and keep the app open."
        />
      ) : (
        <View style={styles.status}>
          {!hasUnsavedText && <Icon name="checkmark-circle" size={15} colour={colours.success} />}
          <AppText variant="caption" colour="textSecondary" style={styles.statusText}>
            {hasUnsavedText
              ? 'Shorten the long answer to finish.'
              : `Saved as you type · ${PROGRESS_TEXTS[countMissingAnswers(answers)]}`}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A long answer scrolls inside its field, so that the field always fits above the keyboard.
  input: { minHeight: 58, maxHeight: 190 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  statusText: { flex: 1 },
});
