import type { Sprint } from '@moonlap/api-client';
import {
  countMissingAnswers,
  EMPTY_ANSWERS,
  getSprintPhase,
  REFLECTION_QUESTIONS,
  SPRINT_ACTION_DAYS,
} from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/data/useRecord';
import { useToday } from '../../hooks/data/useToday';
import { SPACING, useTheme } from '../../theme';
import { AppText, GradientCard, Icon, Touchable } from '../common';
import { SegmentStrip } from './SegmentStrip';

export function ReflectionPromptCard({ sprint }: { sprint: Sprint }): ReactElement {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const isOverdue = getSprintPhase(sprint, useToday()) === 'overdue';
  const questionCount = REFLECTION_QUESTIONS.length;
  const answerCount =
    questionCount - countMissingAnswers(useRecord('reflections', sprint.id) ?? EMPTY_ANSWERS);
  const progressText = `${answerCount} of ${questionCount} answered`;

  return (
    <Touchable
      accessibilityLabel={`Open reflection, ${progressText}`}
      onPress={() => navigation.navigate('Reflection', { sprintId: sprint.id })}
    >
      <GradientCard>
        <View style={styles.texts}>
          <AppText variant="subtitle" colour="onGradient">
            {isOverdue ? 'Your reward is waiting' : 'Time to look back'}
          </AppText>
          <AppText variant="label" colour="onGradientSecondary">
            {isOverdue
              ? 'The week is over, but the sprint stays open until you finish it.'
              : `Your ${SPRINT_ACTION_DAYS} days are done. Answer four questions to finish the sprint and earn your reward.`}
          </AppText>
        </View>
        <SegmentStrip segmentCount={questionCount} filledCount={answerCount} />
        <View style={styles.footer}>
          <AppText variant="label" colour="onGradientSecondary" style={styles.progress}>
            {progressText}
          </AppText>
          <AppText weight="bold" colour="onGradient">
            Open reflection
          </AppText>
          <Icon name="arrow-forward" size={18} colour={colours.onGradient} />
        </View>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  progress: { flexGrow: 1 },
});
