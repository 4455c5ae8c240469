import { MEDITATION_SOUND_IDS, type MeditationSoundId } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SOUND_NAMES } from '../../formatting/meditationText';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../common';

const SOUND_ICONS: Record<MeditationSoundId, IconName> = {
  rain: 'rainy',
  forest: 'leaf',
  ocean: 'boat',
  stream: 'water',
  wind: 'cloudy',
  fire: 'bonfire',
};

interface SoundPickerProps {
  selectedSoundId: MeditationSoundId;
  onSelect(soundId: MeditationSoundId): void;
}

export function SoundPicker({ selectedSoundId, onSelect }: SoundPickerProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const isCompact = useIsCompact();

  return (
    <View
      role="radiogroup"
      accessibilityLabel="Sound"
      style={[styles.row, isCompact && styles.grid]}
    >
      {MEDITATION_SOUND_IDS.map((soundId) => {
        const isSelected = soundId === selectedSoundId;
        return (
          <Touchable
            key={soundId}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={SOUND_NAMES[soundId]}
            onPress={() => onSelect(soundId)}
            style={[styles.option, isCompact ? styles.gridOption : styles.rowOption]}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Icon
                name={SOUND_ICONS[soundId]}
                size={21}
                colour={isSelected ? colours.onPrimary : colours.textSecondary}
              />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              colour={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
            >
              {SOUND_NAMES[soundId]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexDirection: 'row', columnGap: SPACING.xs },
  grid: { flexWrap: 'wrap', columnGap: 0, rowGap: SPACING.md },
  option: { alignItems: 'center', gap: SPACING.xs },
  rowOption: { flex: 1 },
  gridOption: { width: '33.3%' },
  circle: {
    width: 50,
    maxWidth: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  selectedCircle: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
