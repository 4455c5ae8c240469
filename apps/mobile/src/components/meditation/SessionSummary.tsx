import { countBreaths } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { formatMinutesAndSeconds } from '../../formatting/durationText';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { SPACING, useTheme } from '../../theme';
import type { SoundColours } from '../../theme/meditationColours';
import { AppText, Icon, StatTile, TileRow } from '../common';
import { GlowingCircle } from './GlowingCircle';

const COMPLETED_TEXTS = {
  title: 'Session complete',
  message: 'Take one more breath, and notice how you feel.',
};
const ENDED_EARLY_TEXTS = {
  title: 'Session ended',
  message: 'Even a short pause counts. Come back any time.',
};

interface SessionSummaryProps {
  colours: SoundColours;
  elapsedSeconds: number;
  isCompleted: boolean;
}

export function SessionSummary({
  colours,
  elapsedSeconds,
  isCompleted,
}: SessionSummaryProps): ReactElement {
  const { white } = useTheme().colours;
  const { title, message } = isCompleted ? COMPLETED_TEXTS : ENDED_EARLY_TEXTS;
  useAnnouncement(title);

  return (
    <Animated.View entering={FadeIn.duration(600)} style={styles.summary}>
      <GlowingCircle colours={colours}>
        <Icon
          name={isCompleted ? 'checkmark' : 'moon'}
          size={isCompleted ? 64 : 48}
          colour={white}
        />
      </GlowingCircle>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText colour="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <TileRow>
        <StatTile
          icon="time-outline"
          iconColour={colours.glow}
          label="Time meditated"
          value={formatMinutesAndSeconds(elapsedSeconds)}
        />
        <StatTile
          icon="leaf-outline"
          iconColour={colours.glow}
          label="Slow breaths"
          value={String(countBreaths(elapsedSeconds))}
        />
      </TileRow>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, gap: SPACING.xxl },
  texts: { gap: SPACING.xs },
});
