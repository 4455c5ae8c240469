import {
  EMPTY_ANSWERS,
  getTextLength,
  INPUT_LIMITS,
  REFLECTION_QUESTIONS,
  truncateText,
  type AnswerKey,
  type ReflectionAnswers,
} from '@moonlap/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useRecord } from '../data/useRecord';
import { useRecordStore } from '../data/useRecordStore';
import { useServices } from '../useServices';

/** The longest that typed text stays unsaved, even during continuous typing. */
const SAVE_DELAY_MS = 400;
const MAX_ANSWER_LENGTH = INPUT_LIMITS.reflectionAnswer.max;

export interface ReflectionDraft {
  answers: ReflectionAnswers;
  /** True while an answer is past the limit, beyond which text is not saved. */
  hasUnsavedText: boolean;
  changeAnswer(key: AnswerKey, text: string): void;
  /** Saves, and lets the field follow the stored answer again. */
  releaseAnswer(key: AnswerKey): void;
  saveAnswers(): void;
}

export function isAnswerTooLong(text: string): boolean {
  return text.length > MAX_ANSWER_LENGTH && getTextLength(text) > MAX_ANSWER_LENGTH;
}

/**
 * A field that is being edited shows exactly what was typed, so that neither trimming nor a sync
 * moves the cursor. Only edited answers are written, on top of the stored record.
 */
export function useReflectionDraft(sprintId: string): ReflectionDraft {
  const store = useRecordStore();
  const { appLifecycle } = useServices();
  const storedAnswers = useRecord('reflections', sprintId);
  const [typedAnswers, setTypedAnswers] = useState<Partial<ReflectionAnswers>>({});
  const unsavedAnswersRef = useRef<Partial<ReflectionAnswers>>({});
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const saveAnswers = useCallback(() => {
    if (timerRef.current === undefined) {
      return;
    }
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    const reflection = {
      ...EMPTY_ANSWERS,
      ...store.getRecord('reflections', sprintId),
      id: sprintId,
    };
    for (const { key } of REFLECTION_QUESTIONS) {
      const text = unsavedAnswersRef.current[key];
      if (text !== undefined) {
        reflection[key] = truncateText(text, MAX_ANSWER_LENGTH);
      }
    }
    unsavedAnswersRef.current = {};
    store.saveRecord('reflections', reflection);
  }, [sprintId, store]);

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(saveAnswers);
    return () => {
      unsubscribe();
      saveAnswers();
    };
  }, [appLifecycle, saveAnswers]);

  return {
    answers: { ...EMPTY_ANSWERS, ...storedAnswers, ...typedAnswers },
    hasUnsavedText: Object.values(typedAnswers).some(isAnswerTooLong),
    saveAnswers,

    changeAnswer(key, text) {
      setTypedAnswers((previous) => ({ ...previous, [key]: text }));
      unsavedAnswersRef.current[key] = text;
      timerRef.current ??= setTimeout(saveAnswers, SAVE_DELAY_MS);
    },

    releaseAnswer(key) {
      saveAnswers();
      setTypedAnswers((previous) => {
        const { [key]: text = '', ...others } = previous;
        return isAnswerTooLong(text) ? previous : others;
      });
    },
  };
}
