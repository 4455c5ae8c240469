import { getLocalDate } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubscriptionCard } from '../../components/account/SubscriptionCard';
import { SyncCard } from '../../components/account/SyncCard';
import {
  AppText,
  GradientCard,
  Logo,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/common';
import { useUser } from '../../hooks/data/useUser';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';

export function AccountScreen(): ReactElement {
  const { email, createdAt } = useUser();
  const { formatDate } = useFormatter();
  const isCompact = useIsCompact();

  return (
    <Screen header={<StackHeader title="Account" />}>
      <GradientCard style={styles.card}>
        {!isCompact && <Logo size={52} />}
        <View style={styles.texts}>
          <AppText variant="heading" colour="onGradient" maxFontSizeMultiplier={1.4} selectable>
            {email}
          </AppText>
          <AppText variant="label" colour="onGradientSecondary">
            Joined in {formatDate(getLocalDate(new Date(createdAt)), 'monthYear')}
          </AppText>
        </View>
      </GradientCard>
      <View style={styles.section}>
        <SectionHeader title="Subscription" />
        <SubscriptionCard />
      </View>
      <View style={styles.section}>
        <SectionHeader title="Sync" />
        <SyncCard />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
});
