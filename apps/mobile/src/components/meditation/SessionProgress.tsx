import { getBreathStep, type MeditationTimer } from '@moonlap/domain';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatMinutesAndSeconds } from '../../formatting/durationText';
import { BREATH_PHASE_NAMES } from '../../formatting/meditationText';
import { useBreathExpansion } from '../../hooks/meditation/useBreathExpansion';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { SoundColours } from '../../theme/meditationColours';
import { AppText } from '../common';
import { GlowingCircle } from './GlowingCircle';

/** On a shorter screen the contracted circle is too small for a word in the title's size. */
const MIN_TALL_SCREEN_HEIGHT = 700;

interface SessionProgressProps {
  colours: SoundColours;
  timer: MeditationTimer;
  elapsedSeconds: number;
  isHapticEnabled: boolean;
}

/** The breathing circle and the remaining time of a running or paused session. */
export function SessionProgress({
  colours,
  timer,
  elapsedSeconds,
  isHapticEnabled,
}: SessionProgressProps): ReactElement {
  const { haptics } = useServices();
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const { formatCount } = useFormatter();
  const { phase, remainingSeconds: phaseSeconds } = getBreathStep(elapsedSeconds);
  const expansion = useBreathExpansion(timer, phase);
  const isPaused = timer.resumedAt === null;
  const instruction = isPaused ? 'Paused' : BREATH_PHASE_NAMES[phase];
  const remainingSeconds = timer.durationMs / 1000 - elapsedSeconds;
  const caption = `left of ${formatCount(timer.durationMs / 60_000, 'minute')}`;
  const spokenTime = `${formatCount(Math.floor(remainingSeconds / 60), 'minute')} ${formatCount(remainingSeconds % 60, 'second')}`;

  const playPhaseHaptic = useEffectEvent(() => isHapticEnabled && haptics.playImpact());
  useEffect(() => void playPhaseHaptic(), [phase]);
  useAnnouncement(instruction);

  return (
    <>
      <GlowingCircle colours={colours} expansion={expansion}>
        <AppText
          variant={isTallScreen ? 'title' : 'subtitle'}
          colour="white"
          maxFontSizeMultiplier={1.1}
        >
          {instruction}
        </AppText>
        {!isPaused && (
          <AppText
            aria-hidden
            variant="heading"
            weight="semiBold"
            colour="white"
            maxFontSizeMultiplier={1.1}
          >
            {phaseSeconds}
          </AppText>
        )}
      </GlowingCircle>
      <View
        accessible
        role="timer"
        accessibilityLabel={`${spokenTime} ${caption}`}
        style={styles.time}
      >
        <AppText
          variant="display"
          colour={isPaused ? 'textSecondary' : 'text'}
          style={styles.digits}
        >
          {formatMinutesAndSeconds(remainingSeconds)}
        </AppText>
        <AppText variant="label" colour="textSecondary">
          {caption}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
});
