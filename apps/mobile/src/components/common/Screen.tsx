import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../theme';
import { ThemeBackdrop } from '../themes/ThemeBackdrop';

/** Returns the padding and spacing of a screen's scrolling content, clear of the home bar. */
export function useScreenContentStyle(hasFooter: boolean = false): ViewStyle {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab || hasFooter ? 0 : insets.bottom;
  return {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: bottomInset + SPACING.lg,
  };
}

interface ScreenFrameProps {
  /** Stays in place above the content. */
  header?: ReactNode;
  children: ReactNode;
}

/** The background and top inset of a screen, for one that brings its own list. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[useStyles().frame, { paddingTop: Math.max(insets.top, SPACING.md) }]}>
      <ThemeBackdrop />
      {header}
      {children}
    </View>
  );
}

/** A scrolling screen without text fields. */
export function Screen({ header, children }: ScreenFrameProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame header={header}>
      <ScrollView ref={scrollRef} contentContainerStyle={useScreenContentStyle()}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

/** Holds a screen's main action below its content, clear of the home bar. */
export function ScreenFooter({ style, ...viewProps }: ViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  return <View {...viewProps} style={[useStyles().footer, { paddingBottom }, style]} />;
}

interface FormScreenProps extends ScreenFrameProps {
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, children }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  return (
    <ScreenFrame header={header}>
      <KeyboardAwareScrollView
        bottomOffset={(hasFooter ? footerHeight - insets.bottom : 0) + SPACING.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useScreenContentStyle(hasFooter)}
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colours) => ({
  frame: { flex: 1, backgroundColor: colours.background },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colours.background,
  },
}));
