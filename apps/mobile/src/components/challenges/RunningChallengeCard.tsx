import type { Challenge } from '@moonlap/api-client';
import { getChallengeProgress, type ChallengeHabit } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeParticipants } from '../../formatting/challengeText';
import { useCheckInDates } from '../../hooks/data/useCheckInDates';
import { useToday } from '../../hooks/data/useToday';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useFormatter } from '../../hooks/useFormatter';
import { FIXED_COLOURS, SPACING } from '../../theme';
import { AppText, EmojiBadge, GradientCard, ProgressBar, Touchable } from '../common';

interface RunningChallengeCardProps {
  habit: ChallengeHabit;
  /** Undefined once the challenge is withdrawn. */
  challenge: Challenge | undefined;
}

export function RunningChallengeCard({
  habit,
  challenge,
}: RunningChallengeCardProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const { dayNumber, dayCount } = getChallengeProgress(
    habit,
    useCheckInDates(habit.id),
    useToday(),
  );
  const details = [
    `Day ${dayNumber} of ${dayCount}`,
    challenge && describeParticipants(challenge, formatter),
  ].filter(Boolean);

  return (
    <Touchable
      accessibilityLabel={[habit.name, ...details].join(', ')}
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
    >
      <GradientCard>
        <View style={styles.row}>
          <EmojiBadge emoji={habit.icon} colour={FIXED_COLOURS.white} />
          <View style={styles.texts}>
            <AppText variant="heading" colour="onGradient">
              {habit.name}
            </AppText>
            <AppText variant="label" colour="onGradientSecondary">
              {details.join(isCompact ? '\n' : ' · ')}
            </AppText>
          </View>
        </View>
        <ProgressBar
          fraction={dayNumber / dayCount}
          colour={FIXED_COLOURS.onGradient}
          trackColour={FIXED_COLOURS.trackOnGradient}
        />
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
