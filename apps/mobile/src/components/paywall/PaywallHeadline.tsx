import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PaywallReason } from '../../hooks/ui/overlayStore';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { AppText, GradientCard, Logo } from '../common';

const HEADLINES: Record<PaywallReason, { title: string; subtitle: string }> = {
  habitLimit: { title: 'Room for every habit', subtitle: 'The free plan holds three.' },
  backdating: { title: 'Forgot to check in?', subtitle: 'Fill in any of the last 30 days.' },
  statistics: {
    title: 'See the whole picture',
    subtitle: 'Perfect days and six months of trends.',
  },
  foodScanner: { title: 'Know what you eat', subtitle: 'Calories from a photo or a few words.' },
  katanaTheme: { title: 'A sharper look', subtitle: 'Katana comes with Premium.' },
  upgrade: { title: 'Moonlap Premium', subtitle: 'Everything, without limits.' },
};

export function PaywallHeadline({ reason }: { reason: PaywallReason }): ReactElement {
  const { title, subtitle } = HEADLINES[reason];
  const isCompact = useIsCompact();
  return (
    <GradientCard style={styles.card}>
      {!isCompact && <Logo size={56} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="subtitle" colour="onGradient" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label" colour="onGradientSecondary">
          {subtitle}
        </AppText>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  title: { fontSize: 20, lineHeight: 25 },
});
