import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: 0, paddingVertical: 2 },
  divided: { borderTopWidth: 1, borderTopColor: colours.border },
}));
