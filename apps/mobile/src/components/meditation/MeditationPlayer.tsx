import type { MeditationSoundId } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLeaveConfirmation } from '../../hooks/meditation/useLeaveConfirmation';
import { useMeditation } from '../../hooks/meditation/useMeditation';
import { useMeditationChoice } from '../../hooks/meditation/useMeditationChoice';
import { SPACING } from '../../theme';
import { SOUND_COLOURS } from '../../theme/meditationColours';
import { AppText, Banner, Toggle } from '../common';
import { DurationPicker } from './DurationPicker';
import { NightFrame } from './NightFrame';
import { SessionButtons } from './SessionButtons';
import { SessionProgress } from './SessionProgress';
import { SessionSummary } from './SessionSummary';
import { SoundPicker } from './SoundPicker';

const HAPTIC_LABEL = 'Vibrate with the breath';

export function MeditationPlayer(): ReactElement {
  const [{ soundId, minutes, isHapticEnabled }, updateChoice] = useMeditationChoice();
  const { controller, state } = useMeditation();
  const { status, timer, elapsedSeconds, hasAudioFailed } = state;
  const isInSession = status === 'running' || status === 'paused';
  const colours = SOUND_COLOURS[soundId];
  const footer = (
    <SessionButtons
      status={status}
      controller={controller}
      onBegin={() => controller.startSession(soundId, minutes)}
    />
  );

  useLeaveConfirmation(isInSession, () => controller.pauseSession());

  function selectSound(nextSoundId: MeditationSoundId): void {
    updateChoice({ soundId: nextSoundId });
    controller.selectSound(nextSoundId);
  }

  if (status === 'completed' || status === 'endedEarly') {
    return (
      <NightFrame skyColour={colours.sky} footer={footer}>
        <SessionSummary
          colours={colours}
          elapsedSeconds={elapsedSeconds}
          isCompleted={status === 'completed'}
        />
      </NightFrame>
    );
  }
  return (
    <NightFrame skyColour={colours.sky} footer={footer}>
      {hasAudioFailed && (
        <Banner
          tone="danger"
          icon="volume-mute"
          message="The sound couldn’t play. If you’re on a call, try again after it."
        />
      )}
      {isInSession ? (
        <SessionProgress
          colours={colours}
          timer={timer}
          elapsedSeconds={elapsedSeconds}
          isHapticEnabled={isHapticEnabled}
        />
      ) : (
        <DurationPicker
          colours={colours}
          minutes={minutes}
          onChange={(nextMinutes) => updateChoice({ minutes: nextMinutes })}
        />
      )}
      <View style={styles.options}>
        <SoundPicker selectedSoundId={soundId} onSelect={selectSound} />
        <View style={styles.hapticRow}>
          <AppText aria-hidden variant="label" colour="textSecondary" style={styles.hapticLabel}>
            {HAPTIC_LABEL}
          </AppText>
          <Toggle
            accessibilityLabel={HAPTIC_LABEL}
            isOn={isHapticEnabled}
            onChange={(isOn) => updateChoice({ isHapticEnabled: isOn })}
          />
        </View>
      </View>
    </NightFrame>
  );
}

const styles = StyleSheet.create({
  options: {
    flexGrow: 0.12,
    justifyContent: 'space-evenly',
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  hapticRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  hapticLabel: { flexShrink: 1 },
});
