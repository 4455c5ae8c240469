import { REFLECTION_QUESTIONS } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/data/useRecord';
import { AppText, Card, SectionHeader } from '../common';

/** The answered questions of a sprint that has ended. */
export function AnswersCard({ sprintId }: { sprintId: string }): ReactElement | null {
  const reflection = useRecord('reflections', sprintId);
  const answeredQuestions = REFLECTION_QUESTIONS.filter(({ key }) => reflection?.[key]);
  if (!reflection || answeredQuestions.length === 0) {
    return null;
  }

  return (
    <Card>
      <SectionHeader title="Your reflection" />
      {answeredQuestions.map(({ key, question }) => (
        <View key={key} style={styles.answer}>
          <AppText variant="label" weight="bold" colour="primary">
            {question}
          </AppText>
          <AppText selectable>{reflection[key]}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { gap: 2 } });
