import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OFFLINE_SCANNER_TEXT } from '../../formatting/foodText';
import { useIsOnline } from '../../hooks/data/useIsOnline';
import type { CaptureMethod, MealCapture } from '../../hooks/food/useMealCapture';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { Banner, Button, type IconName } from '../common';

const METHODS: { method: CaptureMethod; title: string; icon: IconName }[] = [
  { method: 'camera', title: 'Camera', icon: 'camera' },
  { method: 'library', title: 'Library', icon: 'images' },
  { method: 'text', title: 'Describe', icon: 'create' },
];

interface CaptureButtonsProps {
  capture: MealCapture;
  isScanning: boolean;
}

/** The three ways to start a scan, and the reason when one of them cannot be used. */
export function CaptureButtons({ capture, isScanning }: CaptureButtonsProps): ReactElement {
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const isPicking = capture.activeMethod === 'library';

  return (
    <>
      <View style={[styles.buttons, !isCompact && styles.row]}>
        {METHODS.map(({ method, title, icon }) => (
          <Button
            key={method}
            title={title}
            icon={icon}
            variant="secondary"
            size="small"
            isDisabled={!isOnline || isScanning || isPicking}
            isLoading={isPicking && method === 'library'}
            onPress={() => capture.startCapture(method)}
            style={styles.button}
          />
        ))}
      </View>
      {!isOnline && <Banner icon="cloud-offline-outline" message={OFFLINE_SCANNER_TEXT} />}
      {isOnline && capture.isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-outline"
          message="Camera access is off. Pick a photo from your library or describe your meal instead."
          action={{ title: 'Open settings', onPress: capture.openCameraSettings }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  button: { flexGrow: 1, minHeight: 50, paddingHorizontal: SPACING.xs },
});
