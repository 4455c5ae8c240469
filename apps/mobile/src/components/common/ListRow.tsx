import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the icon, for example with a badge. */
  leading?: ReactNode;
  /** Replaces the chevron. A row that holds a control here takes no `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const { colours } = useTheme();
  const isCompact = useIsCompact();
  const valueText = value !== undefined && (
    <AppText variant="label" colour="textSecondary" style={!isCompact && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading}
      {icon && !isCompact && (
        <Icon name={icon} colour={isDestructive ? colours.danger : colours.primary} />
      )}
      <View style={styles.titles}>
        <AppText weight="semiBold" colour={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {isCompact && valueText}
        {subtitle !== undefined && (
          <AppText variant="caption" colour="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {!isCompact && valueText}
      {trailing ??
        (onPress && !isDestructive && (
          <Icon name="chevron-forward" size={16} colour={colours.textSecondary} />
        ))}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  titles: { flex: 1, gap: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
