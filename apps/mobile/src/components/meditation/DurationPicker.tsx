import { MEDITATION_MINUTES } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';
import type { SoundColours } from '../../theme/meditationColours';
import { AppText, Chip, IconButton } from '../common';
import { GlowingCircle } from './GlowingCircle';

const PRESET_MINUTES = [5, 10, 20, 30, 45, 60];

interface DurationPickerProps {
  colours: SoundColours;
  minutes: number;
  onChange(minutes: number): void;
}

export function DurationPicker({ colours, minutes, onChange }: DurationPickerProps): ReactElement {
  const { haptics } = useServices();
  const { formatCount } = useFormatter();

  function changeMinutes(nextMinutes: number): void {
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility(formatCount(nextMinutes, 'minute'));
    onChange(nextMinutes);
  }

  return (
    <>
      <GlowingCircle colours={colours}>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            accessibilityLabel="One minute less"
            isDisabled={minutes <= MEDITATION_MINUTES.min}
            onPress={() => changeMinutes(minutes - 1)}
          />
          <View
            accessible
            accessibilityLabel={`Duration, ${formatCount(minutes, 'minute')}`}
            style={styles.value}
          >
            <AppText variant="display" colour="white">
              {minutes}
            </AppText>
            <AppText
              weight="semiBold"
              colour="white"
              maxFontSizeMultiplier={1.2}
              style={styles.unit}
            >
              {minutes === 1 ? 'minute' : 'minutes'}
            </AppText>
          </View>
          <IconButton
            icon="add"
            accessibilityLabel="One minute more"
            isDisabled={minutes >= MEDITATION_MINUTES.max}
            onPress={() => changeMinutes(minutes + 1)}
          />
        </View>
      </GlowingCircle>
      <View style={styles.presets}>
        <AppText variant="label" colour="textSecondary" align="center">
          Breathe in for 4, hold for 4, out for 6.
        </AppText>
        <View role="radiogroup" accessibilityLabel="Duration" style={styles.presetRow}>
          {PRESET_MINUTES.map((preset) => (
            <Chip
              key={preset}
              title={String(preset)}
              accessibilityLabel={formatCount(preset, 'minute')}
              isSelected={preset === minutes}
              onPress={() => changeMinutes(preset)}
              style={styles.preset}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: { alignItems: 'center' },
  unit: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
  presets: { gap: SPACING.md },
  presetRow: { flexDirection: 'row', gap: SPACING.xs },
  preset: { flex: 1, paddingHorizontal: 0 },
});
