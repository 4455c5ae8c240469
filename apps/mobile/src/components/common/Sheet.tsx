import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayState, useOverlayStore } from '../../hooks/ui/overlayStore';
import { useHardwareBack } from '../../hooks/ui/useHardwareBack';
import { DISCARD_DRAFT_DIALOG, useOverlays } from '../../hooks/ui/useOverlays';
import { useScrollToFocusedField } from '../../hooks/ui/useScrollToFocusedField';
import { createThemedStyles, RADIUS, SPACING, ThemeContext, useTheme } from '../../theme';
import { AppText } from './AppText';

export const IsInSheetContext = createContext(false);
const SetHasDraftContext = createContext<(hasDraft: boolean) => void>(() => undefined);

/** Called by a form inside a sheet: while `hasDraft` is true, dismissing the sheet asks first. */
export function useSheetDraftGuard(hasDraft: boolean): void {
  const setHasDraft = useContext(SetHasDraftContext);
  const store = useOverlayStore();

  useEffect(() => {
    if (!hasDraft) {
      return;
    }
    setHasDraft(true);
    store.setState(({ draftSheetCount }) => ({ draftSheetCount: draftSheetCount + 1 }));
    return () => {
      setHasDraft(false);
      store.setState(({ draftSheetCount }) => ({ draftSheetCount: draftSheetCount - 1 }));
    };
  }, [hasDraft, setHasDraft, store]);
}

interface SheetProps {
  title: string;
  isTitleHidden?: boolean;
  onClose(): void;
  /** Turn off for content that takes vertical drags itself, such as a picker wheel. */
  isContentDraggable?: boolean;
  /** Renders in a portal one commit later, so a text field's state must live inside the children. */
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. Leaving its screen closes it. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const closeSheet = useEffectEvent(props.onClose);

  useEffect(() => {
    if (!isScreenFocused) {
      closeSheet();
    }
  }, [isScreenFocused]);

  // A tab freezes one render after it loses focus, which can be too early for `onClose` to apply.
  return isScreenFocused ? <SheetPortal {...props} /> : null;
}

function SheetPortal(props: SheetProps): ReactElement {
  const theme = useTheme();
  const store = useOverlayStore();
  // The portal host renders an array: without a key, a sheet inherits the state of the one it replaces.
  const portalKey = useId();

  useEffect(() => {
    // The sheet rises only for its own fields, so a keyboard that is already open would cover it.
    Keyboard.dismiss();
    store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
    return () => store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
  }, [store]);

  return (
    <Portal>
      <ThemeContext key={portalKey} value={theme}>
        <SheetLayer {...props} />
      </ThemeContext>
    </Portal>
  );
}

function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  // animatedIndex runs from -1 when the sheet is closed to 0 when it is open.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return <Animated.View style={[StyleSheet.absoluteFill, useStyles().backdrop, fadeStyle]} />;
}

function SheetLayer({
  title,
  isTitleHidden,
  onClose,
  isContentDraggable = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { showDialog } = useOverlays();
  const { scrollRef, contentRef } = useScrollToFocusedField();
  const [hasDraft, setHasDraft] = useState(false);
  const openSheetCount = useOverlayState((state) => state.openSheetCount);
  const [stackDepth] = useState(openSheetCount);
  const isCovered = openSheetCount > stackDepth;

  async function requestClose(): Promise<void> {
    if (!hasDraft || (await showDialog(DISCARD_DRAFT_DIALOG))) {
      onClose();
    }
  }
  useHardwareBack(requestClose);

  return (
    <Animated.View
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      exiting={FadeOut.duration(150)}
      onAccessibilityEscape={requestClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        accessibilityLabel={`Close ${title}`}
        onPress={requestClose}
        // Without this VoiceOver taps the centre of the screen, which a tall sheet covers.
        onAccessibilityTap={requestClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={Backdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={!hasDraft}
        enableContentPanningGesture={isContentDraggable}
        keyboardBlurBehavior="restore"
        maxDynamicContentSize={height - insets.top - SPACING.sm}
        topInset={insets.top}
        onClose={onClose}
      >
        <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {!isTitleHidden && (
              <AppText role="heading" variant="subtitle">
                {title}
              </AppText>
            )}
            <IsInSheetContext value>
              <SetHasDraftContext value={setHasDraft}>{children}</SetHasDraftContext>
            </IsInSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

// The library's own background and handle add unlabelled stops for screen readers.
function SheetBackground(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colours) => ({
  backdrop: { backgroundColor: colours.backdrop, pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: SPACING.md - 2,
    borderRadius: RADIUS.round,
    backgroundColor: colours.border,
  },
  content: { gap: SPACING.lg - 2, paddingTop: SPACING.xs, paddingHorizontal: SPACING.xl },
}));
