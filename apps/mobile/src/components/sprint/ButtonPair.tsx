import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';

/** Lays buttons out side by side, or stacked when the text is large. */
export function ButtonPair({ children }: PropsWithChildren): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.buttons, !isCompact && styles.row]}>
      {Children.map(Children.toArray(children), (button) => (
        <View style={!isCompact && styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
});
