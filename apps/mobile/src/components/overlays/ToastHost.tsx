import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../../hooks/ui/useToast';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText, Touchable } from '../common';

/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 72;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useToast();

  if (!toast) {
    return null;
  }
  const { key, message, action } = toast;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View key={key} entering={FadeInDown.duration(180)} style={styles.toast}>
        <View style={styles.message}>
          <AppText variant="label" weight="semiBold" colour="background">
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable
            accessibilityLabel={action.title}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText
              variant="label"
              weight="extraBold"
              colour="primaryMuted"
              style={styles.actionTitle}
            >
              {action.title}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colours) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control + 2,
    backgroundColor: colours.text,
    boxShadow: `0 6px 20px ${colours.shadow}`,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: SPACING.lg - 1, pointerEvents: 'none' },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionTitle: { textDecorationLine: 'underline' },
}));
