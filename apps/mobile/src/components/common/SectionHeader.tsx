import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface SectionHeaderProps {
  title: string;
  /** Follows the title when there is an action; otherwise stands at the far end. */
  detail?: string;
  action?: { title: string; onPress(): void };
}

/** The heading of a card or of a group of cards. */
export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.titles, !action && styles.spread]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="label" colour="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  spread: { justifyContent: 'space-between' },
  action: { marginVertical: -SPACING.sm },
});
