import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../common';

export function SessionHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="subtitle" style={styles.title}>
        {title}
      </AppText>
      {children !== undefined && <AppText colour="textSecondary">{children}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, marginBottom: 2 },
  title: { fontSize: 20, lineHeight: 26 },
});
