import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/common';
import { createThemedStyles, SPACING } from '../../theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        emoji="🌘"
        title="Something went wrong"
        message="That’s on us. Everything you saved is still here."
        action={{ title: 'Back to Today', onPress: resetErrorBoundary }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
}));
