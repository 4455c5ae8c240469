import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

const BENEFITS: { icon: IconName; title: string }[] = [
  { icon: 'infinite', title: 'Unlimited habits' },
  { icon: 'scan', title: 'Food scanner' },
  { icon: 'calendar', title: 'Check in for past days' },
  { icon: 'stats-chart', title: 'Full statistics' },
  { icon: 'color-palette', title: 'The Katana theme' },
];

export function PremiumBenefits(): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title }) => (
        <View key={title} style={styles.row}>
          <Icon name={icon} colour={colours.primary} />
          <AppText weight="semiBold" style={styles.title}>
            {title}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.xs + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
