import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconBadge } from './Badge';
import { TouchableCard } from './Card';
import type { IconName } from './Icon';

interface ShortcutTileProps {
  icon: IconName;
  colour: string;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** A small card that opens another screen. It stands in a `TileRow`. */
export function ShortcutTile({
  icon,
  colour,
  title,
  subtitle,
  onPress,
}: ShortcutTileProps): ReactElement {
  return (
    <TouchableCard
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <IconBadge icon={icon} colour={colour} size={40} />
      <View style={styles.titles}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" colour="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md - 2,
    padding: SPACING.md + 1,
    paddingRight: SPACING.xs,
  },
  titles: { flex: 1 },
});
