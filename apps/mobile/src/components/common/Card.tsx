import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  return <Touchable {...touchableProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles((colours) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
