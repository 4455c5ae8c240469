import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** A decoration, hidden from screen readers: its control carries the label. */
export function Icon({ name, size = 20, colour }: IconProps): ReactElement {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? colours.text} />;
}
