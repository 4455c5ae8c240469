import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useOverlayState, type OverlayState } from '../../hooks/ui/overlayStore';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, Button } from '../common';

export function DialogHost(): ReactElement | null {
  const dialog = useOverlayState((state) => state.dialog);
  return dialog && <Dialog {...dialog} />;
}

function Dialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive,
  resolve,
}: NonNullable<OverlayState['dialog']>): ReactElement {
  const styles = useStyles();
  const cancelDialog = (): void => resolve(false);
  useHardwareBack(cancelDialog);
  useAnnouncement(title);

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      entering={FadeIn.duration(140)}
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <View style={styles.dialog}>
        <ScrollView
          style={styles.scroll}
          contentContainerStyle={styles.texts}
          alwaysBounceVertical={false}
        >
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText colour="textSecondary">{message}</AppText>
        </ScrollView>
        <Button
          title={confirmTitle}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => resolve(true)}
        />
        {cancelTitle !== null && (
          <Button title={cancelTitle} variant="secondary" onPress={cancelDialog} />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: colours.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '88%',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.surface,
  },
  scroll: { flexGrow: 0 },
  texts: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
}));
