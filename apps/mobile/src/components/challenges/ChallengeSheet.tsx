import type { Challenge } from '@moonlap/api-client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeChallengeTerms, describeParticipants } from '../../formatting/challengeText';
import {
  useReportChallenge,
  useWithdrawChallenge,
} from '../../hooks/challenges/useChallengeActions';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import { AppText, Banner, Button, EmojiBadge, Sheet } from '../common';

interface ChallengeSheetProps {
  challenge: Challenge;
  colour: string;
  /** Undefined while the user takes part. */
  onJoin: (() => void) | undefined;
  onClose(): void;
}

export function ChallengeSheet({
  challenge,
  colour,
  onJoin,
  onClose,
}: ChallengeSheetProps): ReactElement {
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const today = useToday();
  const withdraw = useWithdrawChallenge();
  const report = useReportChallenge();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={challenge.title} isTitleHidden onClose={onClose}>
      <View style={styles.summary}>
        <EmojiBadge emoji={challenge.icon} colour={colour} size={72} />
        <AppText role="heading" variant="subtitle" align="center">
          {challenge.title}
        </AppText>
        <AppText variant="label" colour="textSecondary" align="center">
          {formatter.formatCount(challenge.days, 'day')} ·{' '}
          {describeParticipants(challenge, formatter)}
        </AppText>
      </View>
      <AppText align="center">
        {onJoin
          ? describeChallengeTerms(challenge, today, formatter)
          : 'You’re taking part. To leave, archive or delete its habit.'}
      </AppText>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="You’re offline. Connect to go on." />
      )}
      {onJoin && (
        <Button
          title="Join the challenge"
          isDisabled={!isOnline}
          onPress={() => closeAndRun(onJoin)}
        />
      )}
      <Button
        title={challenge.isOwn ? 'Withdraw challenge' : 'Report challenge'}
        variant="dangerText"
        size="small"
        isDisabled={!isOnline}
        onPress={() => closeAndRun(() => (challenge.isOwn ? withdraw : report).mutate(challenge))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: SPACING.xs } });
