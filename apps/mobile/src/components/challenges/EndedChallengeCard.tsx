import type { Challenge } from '@moonlap/api-client';
import { getChallengeProgress, type ChallengeHabit } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeChallengeResult } from '../../formatting/challengeText';
import { useJoinChallenge } from '../../hooks/challenges/useChallengeActions';
import { useCheckInDates } from '../../hooks/data/useCheckInDates';
import { useIsHistoryLoaded } from '../../hooks/data/useIsHistoryLoaded';
import { useToday } from '../../hooks/data/useToday';
import { ACCENT_COLOURS, SPACING } from '../../theme';
import { AppText, Button, Card, IconBadge, ProgressBar, Skeleton } from '../common';

const CARD_HEIGHT = 116;

interface EndedChallengeCardProps {
  habit: ChallengeHabit;
  /** Given while the challenge can be joined again. */
  challenge?: Challenge;
}

export function EndedChallengeCard({ habit, challenge }: EndedChallengeCardProps): ReactElement {
  const progress = getChallengeProgress(habit, useCheckInDates(habit.id), useToday());
  const isHistoryLoaded = useIsHistoryLoaded();
  const join = useJoinChallenge();
  if (!isHistoryLoaded) {
    return <Skeleton height={CARD_HEIGHT} />;
  }

  return (
    <Card>
      <View style={styles.row}>
        <IconBadge
          icon={progress.doneCount === progress.dayCount ? 'trophy' : 'flag'}
          colour={ACCENT_COLOURS.gold}
        />
        <View style={styles.texts}>
          <AppText variant="caption" colour="textSecondary">
            Challenge finished
          </AppText>
          <AppText weight="bold">{habit.name}</AppText>
          <AppText variant="label">{describeChallengeResult(progress)}</AppText>
        </View>
      </View>
      <ProgressBar fraction={progress.doneCount / progress.dayCount} colour={ACCENT_COLOURS.gold} />
      {challenge && (
        <Button
          title="Join again"
          accessibilityLabel={`Join ${challenge.title} again`}
          variant="secondary"
          size="small"
          isLoading={join.isPending}
          onPress={() => join.mutate(challenge)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
