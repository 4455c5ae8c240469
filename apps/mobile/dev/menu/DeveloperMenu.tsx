import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Touchable } from '../../src/components/common';
import { ServicesContext } from '../../src/hooks/useServices';
import type { AppServices } from '../../src/services/appServices';
import { FIXED_COLOURS, MIN_TARGET_SIZE, RADIUS } from '../../src/theme';
import { readBrowserSettings } from '../browserSettings';
import { MenuPanel } from './MenuPanel';
import { useLastCodeEmail } from './useLastCodeEmail';

/** Renders beside `App`: a handle at the screen's right edge, and the panel that it opens. */
export function DeveloperMenu({ services }: { services: AppServices }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const codeEmail = useLastCodeEmail(services.httpClient);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  if (Platform.OS === 'web' && readBrowserSettings().isMenuHidden) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <Touchable accessibilityLabel="Developer menu" onPress={openMenu} style={styles.handle}>
        <View style={styles.grip} />
      </Touchable>
      {isOpen && <MenuPanel codeEmail={codeEmail} onClose={() => setIsOpen(false)} />}
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  // Fits in the screens' margin, so that it covers no control.
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: 16,
    height: MIN_TARGET_SIZE + 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: FIXED_COLOURS.backdrop,
  },
  grip: { width: 3, height: 24, borderRadius: RADIUS.round, backgroundColor: FIXED_COLOURS.white },
});
