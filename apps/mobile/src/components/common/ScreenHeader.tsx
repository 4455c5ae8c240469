import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  actions?: ReactNode;
}

/** The large title that starts a tab's content. */
export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={[styles.row, styles.tabHeader]}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText variant="label" colour="textSecondary">
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

interface StackHeaderProps {
  title?: string;
  /** Shows a cross instead of the back arrow. */
  isModal?: boolean;
  action?: ReactNode;
}

/** The bar above a pushed screen, with its way back. */
export function StackHeader({ title, isModal, action }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.row, styles.stackHeader]}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tabHeader: { minHeight: 53 },
  stackHeader: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  titles: { flex: 1 },
  action: { minWidth: MIN_TARGET_SIZE, alignItems: 'flex-end' },
});
