import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { applyOpacity, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: 'neutral' | 'primary' | 'warning' | 'danger';
  action?: { title: string; onPress(): void };
}

export function Banner({ message, icon, tone = 'neutral', action }: BannerProps): ReactElement {
  const { colours } = useTheme();
  const isCompact = useIsCompact();
  const iconColour = tone === 'neutral' ? colours.text : colours[tone];
  const backgroundColor = tone === 'neutral' ? colours.surfaceMuted : applyOpacity(iconColour, 0.1);
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View style={[styles.banner, isCompact && styles.compact, { backgroundColor }]}>
      <View style={[styles.content, !isCompact && styles.flexible]}>
        <Icon name={icon} colour={iconColour} />
        <AppText variant="label" style={styles.flexible}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="text" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.control + 2,
  },
  compact: { flexDirection: 'column', alignItems: 'stretch' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  flexible: { flex: 1 },
});
