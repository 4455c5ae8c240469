import type { Challenge } from '@moonlap/api-client';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeParticipants } from '../../formatting/challengeText';
import { useJoinChallenge } from '../../hooks/challenges/useChallengeActions';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import { useFormatter } from '../../hooks/useFormatter';
import { HABIT_COLOURS, SPACING, useTheme } from '../../theme';
import { AppText, Button, Icon, ItemCard } from '../common';
import { ChallengeSheet } from './ChallengeSheet';

/** A challenge has no colour of its own, so its id picks a stable one. */
function getChallengeColour({ id }: Challenge): string {
  return HABIT_COLOURS[parseInt(id.slice(-4), 16) % HABIT_COLOURS.length]!.value;
}

export const ChallengeRow = memo(function ChallengeRow({
  challenge,
  isJoined,
}: {
  challenge: Challenge;
  isJoined: boolean;
}): ReactElement {
  const formatter = useFormatter();
  const { colours } = useTheme();
  const isOnline = useIsOnline();
  const join = useJoinChallenge();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const colour = getChallengeColour(challenge);

  const joinedMark = (
    <View style={styles.joined}>
      <Icon name="checkmark-circle" size={17} colour={colours.success} />
      <AppText variant="label" weight="bold" colour="success">
        Joined
      </AppText>
    </View>
  );
  const joinButton = (
    <Button
      title="Join"
      accessibilityLabel={`Join ${challenge.title}`}
      variant="secondary"
      size="small"
      isDisabled={!isOnline}
      isLoading={join.isPending}
      onPress={() => join.mutate(challenge)}
    />
  );

  return (
    <>
      <ItemCard
        emoji={challenge.icon}
        colour={colour}
        title={challenge.title}
        details={[
          formatter.formatCount(challenge.days, 'day'),
          describeParticipants(challenge, formatter),
        ]}
        trailing={isJoined ? joinedMark : joinButton}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChallengeSheet
          challenge={challenge}
          colour={colour}
          onJoin={isJoined ? undefined : () => join.mutate(challenge)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  joined: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.xs },
});
