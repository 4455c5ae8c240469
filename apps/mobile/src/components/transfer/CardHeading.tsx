import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { AppText, IconBadge, type IconName } from '../common';

interface CardHeadingProps {
  icon: IconName;
  title: string;
  description: string;
}

export function CardHeading({ icon, title, description }: CardHeadingProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {!isCompact && <IconBadge icon={icon} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="label" colour="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
