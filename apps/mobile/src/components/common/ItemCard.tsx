import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { EmojiBadge } from './Badge';
import { Card } from './Card';
import { Touchable } from './Touchable';

export interface ItemCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  emoji: string;
  colour: string;
  title: string;
  details: string[];
  /** A control of its own, beside the part that `onPress` covers. */
  trailing: ReactNode;
  onPress(): void;
}

/** One habit or challenge in a list. */
export function ItemCard({
  emoji,
  colour,
  title,
  details,
  trailing,
  onPress,
  ...actionProps
}: ItemCardProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Card style={styles.card}>
      <Touchable
        {...actionProps}
        accessibilityLabel={[title, ...details].join(', ')}
        onPress={() => onPress()}
        style={styles.summary}
      >
        {!isCompact && <EmojiBadge emoji={emoji} colour={colour} />}
        <View style={styles.texts}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="caption" colour="textSecondary">
            {details.join(isCompact ? '\n' : ' · ')}
          </AppText>
        </View>
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: 0,
    paddingRight: SPACING.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 1 },
});
