import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { StackHeader, useScreenContentStyle } from '../common';
import { NightSky } from './NightSky';

interface NightFrameProps {
  skyColour: string;
  /** Buttons, side by side. */
  footer: ReactNode;
  children: ReactNode;
}

export function NightFrame({ skyColour, footer, children }: NightFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = useScreenContentStyle(true);
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: Math.max(insets.top, SPACING.md), paddingBottom: insets.bottom + SPACING.sm },
      ]}
    >
      <NightSky topColour={skyColour} />
      <StackHeader title="Meditation" />
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
