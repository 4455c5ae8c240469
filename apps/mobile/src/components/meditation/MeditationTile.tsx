import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SOUND_NAMES } from '../../formatting/meditationText';
import { useMeditationChoice } from '../../hooks/meditation/useMeditationChoice';
import { ACCENT_COLOURS } from '../../theme';
import { ShortcutTile } from '../common';

export function MeditationTile(): ReactElement {
  const navigation = useNavigation();
  const [{ soundId, minutes }] = useMeditationChoice();
  return (
    <ShortcutTile
      icon="leaf"
      colour={ACCENT_COLOURS.calm}
      title="Meditate"
      subtitle={`${SOUND_NAMES[soundId]} · ${minutes}\u00A0min`}
      onPress={() => navigation.navigate('Meditation')}
    />
  );
}
