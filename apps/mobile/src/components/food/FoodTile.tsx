import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatKcal } from '../../formatting/foodText';
import { useIsPremium } from '../../hooks/data/useIsPremium';
import { useToday } from '../../hooks/data/useToday';
import { useFoodDay } from '../../hooks/food/useFoodLog';
import { useFormatter } from '../../hooks/useFormatter';
import { ACCENT_COLOURS } from '../../theme';
import { ShortcutTile } from '../common';

export function FoodTile(): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isPremium = useIsPremium();
  const { entries, totals } = useFoodDay(useToday());
  return (
    <ShortcutTile
      icon="restaurant"
      colour={ACCENT_COLOURS.food}
      title="Food"
      subtitle={isPremium || entries.length > 0 ? formatKcal(totals.kcal, formatter) : 'Premium'}
      onPress={() => navigation.navigate('Food')}
    />
  );
}
