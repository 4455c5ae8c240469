import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../src/components/common';
import { useSessionState } from '../../src/hooks/data/useSessionState';
import { useServices } from '../../src/hooks/useServices';
import { RADIUS, SPACING, THEMES } from '../../src/theme';
import { FakeBilling } from '../standIns/fakeBilling';
import { BillingSection } from './BillingSection';
import { RemindersSection } from './RemindersSection';
import { SignInSection } from './SignInSection';

export function MenuPanel({
  codeEmail,
  onClose,
}: {
  codeEmail: string | null;
  onClose(): void;
}): ReactElement {
  const { billing } = useServices();
  const { status } = useSessionState();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable accessible={false} onPress={onClose} style={styles.backdrop} />
      <View style={styles.panel}>
        <View style={styles.header}>
          <AppText role="heading" variant="subtitle">
            Developer menu
          </AppText>
          <IconButton
            icon="close"
            accessibilityLabel="Close the developer menu"
            onPress={onClose}
          />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          {status === 'signedOut' && <SignInSection codeEmail={codeEmail} onSignedIn={onClose} />}
          {status === 'ready' && billing instanceof FakeBilling && (
            <BillingSection billing={billing} />
          )}
          {status === 'ready' && <RemindersSection />}
        </ScrollView>
      </View>
    </Modal>
  );
}

// Outside the app's providers, the menu always has the light theme.
const { colours } = THEMES.light;

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colours.backdrop },
  panel: {
    maxHeight: '85%',
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.huge + SPACING.sm,
  },
});
