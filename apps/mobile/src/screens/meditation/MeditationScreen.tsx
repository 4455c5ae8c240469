import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MeditationPlayer } from '../../components/meditation/MeditationPlayer';
import { OverlayLayers } from '../../components/overlays/OverlayLayers';
import { SystemBars } from '../../components/themes/SystemBars';
import { ThemeContext, THEMES } from '../../theme';

/** Is dark in every theme. It has overlay layers of its own, so that its dialog is dark too. */
export function MeditationScreen(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={THEMES.dark}>
      {isFocused && <SystemBars />}
      <OverlayLayers>
        <MeditationPlayer />
      </OverlayLayers>
    </ThemeContext>
  );
}
