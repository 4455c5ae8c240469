import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describePlan } from '../../formatting/subscriptionText';
import { describeSyncStatus } from '../../formatting/syncStatusText';
import { useIsPremium } from '../../hooks/data/useIsPremium';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useUser } from '../../hooks/data/useUser';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING, useTheme } from '../../theme';
import { AppText, Button, Card, Icon, IconBadge, Touchable } from '../common';

const MIN_WIDTH_WITH_BADGE = 360;

export function AccountCard(): ReactElement {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const formatter = useFormatter();
  const user = useUser();
  const isPremium = useIsPremium();
  const isCompact = useIsCompact();
  const hasRoomForBadge = useWindowDimensions().width >= MIN_WIDTH_WITH_BADGE && !isCompact;
  const { showPaywall } = useOverlays();
  const planText = describePlan(user, isPremium, formatter);

  return (
    <Card style={[styles.card, !isCompact && styles.row]}>
      <Touchable
        accessibilityLabel={`Account, ${user.email}, ${planText}`}
        accessibilityHint="Shows your subscription and sync status"
        onPress={() => navigation.navigate('Account')}
        style={[styles.row, styles.link, !isCompact && styles.flexible]}
      >
        {hasRoomForBadge && <IconBadge icon={isPremium ? 'sparkles' : 'person'} />}
        <View style={styles.flexible}>
          <AppText weight="bold" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
          <AppText variant="caption" colour="textSecondary">
            {planText}
            <FocusedSyncSummary separator={isPremium || !hasRoomForBadge ? '\n' : ' · '} />
          </AppText>
        </View>
        {isPremium && <Icon name="chevron-forward" size={16} colour={colours.textSecondary} />}
      </Touchable>
      {!isPremium && (
        <Button
          title="Upgrade"
          variant="secondary"
          size="small"
          onPress={() => showPaywall('upgrade')}
        />
      )}
    </Card>
  );
}

/** The status changes with every check-in, so it is subscribed to only while Profile is shown. */
function FocusedSyncSummary({ separator }: { separator: string }): ReactElement | null {
  return useIsFocused() ? <SyncSummary separator={separator} /> : null;
}

function SyncSummary({ separator }: { separator: string }): string {
  return separator + describeSyncStatus(useSyncStatus(), useFormatter()).summary;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { minHeight: 53, gap: SPACING.md },
  flexible: { flex: 1 },
});
