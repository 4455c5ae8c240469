import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShutter, type ShutterStatus } from '../../hooks/food/useShutter';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import type { Photo } from '../../services/camera/camera';
import { createThemedStyles, RADIUS, SPACING, ThemeContext, THEMES, useTheme } from '../../theme';
import { AppText, IconButton, Touchable } from '../common';
import { SystemBars } from '../themes/SystemBars';

const SHUTTER_SIZE = 78;
const CORNER_SIZE = 44;

const STATUS_TEXTS: Record<ShutterStatus, string> = {
  starting: 'Starting the camera…',
  ready: 'One dish at a time, filling the frame.',
  capturing: 'Hold still…',
  captureFailed: 'The photo wasn’t taken. Please try again.',
  unavailable: 'The camera couldn’t start. Close this to pick a photo or describe your meal.',
};

interface CameraModalProps {
  onCapture(photo: Photo): void;
  onClose(): void;
}

/** A full-screen camera, dark in every theme and open for as long as it is mounted. */
export function CameraModal(props: CameraModalProps): ReactElement {
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <ThemeContext value={THEMES.dark}>
        <SystemBars />
        <CameraControls {...props} />
      </ThemeContext>
    </Modal>
  );
}

function CameraControls({ onCapture, onClose }: CameraModalProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const { Viewfinder } = useServices().camera;
  const { viewfinderRef, status, markReady, markUnavailable, takePhoto } = useShutter(onCapture);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const canCapture = status === 'ready' || status === 'captureFailed';
  useAnnouncement(STATUS_TEXTS[status]);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + SPACING.xs, paddingBottom: insets.bottom + SPACING.xl },
      ]}
    >
      <View style={styles.header}>
        <IconButton icon="close" accessibilityLabel="Close the camera" onPress={onClose} />
        <AppText
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          Scan a meal
        </AppText>
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off'}
          variant={isTorchOn ? 'primary' : 'outlined'}
          accessibilityLabel={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={styles.viewfinder}>
        <Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={markReady}
          onError={markUnavailable}
        />
        <FramingGuide />
      </View>
      <AppText
        align="center"
        colour={
          status === 'captureFailed' || status === 'unavailable' ? 'warning' : 'textSecondary'
        }
      >
        {STATUS_TEXTS[status]}
      </AppText>
      <Touchable
        accessibilityLabel="Take photo"
        disabled={!canCapture}
        onPress={takePhoto}
        style={[styles.shutter, !canCapture && styles.disabled]}
      >
        <View style={styles.shutterCentre}>
          {status === 'capturing' && <ActivityIndicator color={colours.black} />}
        </View>
      </Touchable>
    </View>
  );
}

function FramingGuide(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.guide}>
      <View style={[styles.corner, { top: 0, left: 0 }]} />
      <View style={[styles.corner, { top: 0, right: 0, transform: [{ rotate: '90deg' }] }]} />
      <View style={[styles.corner, { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] }]} />
      <View style={[styles.corner, { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  screen: {
    flex: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colours.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  viewfinder: {
    flex: 1,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colours.black,
  },
  guide: { position: 'absolute', inset: SPACING.xl, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADIUS.control,
    borderColor: colours.white,
  },
  shutter: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderWidth: 4,
    borderRadius: RADIUS.round,
    borderColor: colours.white,
  },
  shutterCentre: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.white,
  },
  disabled: { opacity: 0.5 },
}));
