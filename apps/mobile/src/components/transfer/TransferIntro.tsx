import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { FIXED_COLOURS, SPACING } from '../../theme';
import { AppText, GradientCard, IconBadge } from '../common';

export function TransferIntro(): ReactElement {
  const isCompact = useIsCompact();
  return (
    <GradientCard style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="subtitle" colour="onGradient">
          Your history is yours
        </AppText>
        <AppText variant="label" colour="onGradientSecondary">
          Take it with you, or bring it in. Free on every plan, even offline.
        </AppText>
      </View>
      {!isCompact && <IconBadge icon="swap-vertical" colour={FIXED_COLOURS.onGradient} size={60} />}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
