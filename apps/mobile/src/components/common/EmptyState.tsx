import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { EmojiBadge } from './Badge';
import { Button } from './Button';
import { Card } from './Card';

interface EmptyStateProps {
  emoji: string;
  title: string;
  message: string;
  action?: { title: string; onPress(): void };
  /** Stands between the message and the action. */
  children?: ReactNode;
}

/** A card for a screen with nothing to show, or whose content failed to load. */
export function EmptyState({
  emoji,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <EmojiBadge emoji={emoji} size={84} />
        <AppText role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label" colour="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xxl, paddingBottom: SPACING.xl, gap: SPACING.lg - 2 },
  summary: { alignItems: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.sm + 2, fontSize: 19, lineHeight: 25 },
});
