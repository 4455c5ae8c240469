import type { Sprint } from '@moonlap/api-client';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText, Banner, Card, GradientCard, IconBadge } from '../common';

/** How a sprint ended: the reward, the price, or why it was set aside. */
export function OutcomeCard({ sprint }: { sprint: Sprint }): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { formatStatus } = useSprintFormatter();

  if (sprint.status === 'superseded') {
    return (
      <Banner
        icon="git-branch-outline"
        message="Another device had already started a sprint, so this one was set aside. Its hours and answers are kept, and no price is due."
      />
    );
  }
  if (sprint.status === 'quit') {
    return (
      <Card style={styles.card}>
        <IconBadge icon="pricetag" colour={colours.textSecondary} size={72} />
        <AppText
          variant="label"
          weight="semiBold"
          colour="textSecondary"
          align="center"
          style={styles.overline}
        >
          {formatStatus(sprint)} · the price you set
        </AppText>
        <AppText variant="subtitle" align="center">
          {sprint.penalty}
        </AppText>
        <AppText variant="label" colour="textSecondary" align="center">
          The hours you put in still count.
        </AppText>
      </Card>
    );
  }
  return (
    <GradientCard style={styles.card}>
      <Animated.View aria-hidden entering={ZoomIn.springify()} style={styles.halo}>
        <View style={styles.medal}>
          <Text allowFontScaling={false} style={styles.emoji}>
            🎁
          </Text>
        </View>
      </Animated.View>
      <AppText
        variant="label"
        weight="semiBold"
        colour="onGradientSecondary"
        align="center"
        style={styles.overline}
      >
        Sprint complete · you earned it
      </AppText>
      <AppText variant="subtitle" colour="onGradient" align="center">
        {sprint.reward}
      </AppText>
    </GradientCard>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  overline: { marginTop: SPACING.sm + 2 },
  halo: {
    padding: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colours.trackOnGradient,
  },
  medal: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.onGradient,
  },
  emoji: { fontSize: 36, color: colours.black },
}));
