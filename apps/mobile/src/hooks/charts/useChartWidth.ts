import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../theme';

/** The screen's padding, and a card's border and padding. */
const CARD_CONTENT_INSET = SPACING.lg + 1 + SPACING.lg;

/** Returns the width inside a full-width card. Unlike a measured width, it is known at first render. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * CARD_CONTENT_INSET;
}
