import { editScanItem, selectAlternative, sumNutrients, type ScanItem } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeUnrecognisedParts, formatKcal } from '../../formatting/foodText';
import { useFoodActions } from '../../hooks/food/useFoodActions';
import type { FoodScanner, ScanState } from '../../hooks/food/useFoodScan';
import type { DialogRequest } from '../../hooks/ui/overlayStore';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, SPACING } from '../../theme';
import { AppText, Banner, Button } from '../common';
import { AlternativeChips } from './AlternativeChips';
import { FoodRow } from './FoodRow';
import { FoodSheet } from './FoodSheet';
import { ScanCard } from './ScanCard';

const DISCARD_RESULT_DIALOG: DialogRequest = {
  title: 'Discard this result?',
  message: 'It hasn’t been added to your log yet.',
  confirmTitle: 'Discard',
  cancelTitle: 'Keep it',
  isDestructive: true,
};

interface ScanResultProps {
  result: Extract<ScanState, { status: 'ready' }>;
  scanner: FoodScanner;
  onEditText(): void;
}

export function ScanResult({ result, scanner, onEditText }: ScanResultProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { showDialog } = useOverlays();
  const { logFoods } = useFoodActions();
  const [editedItem, setEditedItem] = useState<ScanItem | null>(null);
  const { input, items, unrecognised } = result;
  const foods = items.map(({ food }) => food);
  const totalKcal = formatKcal(sumNutrients(foods).kcal, formatter);
  useAnnouncement(`${foods.map(({ name }) => name).join('; ')}. About ${totalKcal}.`);

  function saveResult(): void {
    logFoods(foods, input.source);
    scanner.clearScan();
  }

  async function discardResult(): Promise<void> {
    if (await showDialog(DISCARD_RESULT_DIALOG)) {
      scanner.clearScan();
    }
  }

  return (
    <ScanCard input={input} onEditText={onEditText} onDiscard={discardResult}>
      <View style={styles.items}>
        {items.map((item, index) => (
          <View key={item.id} style={index > 0 && styles.divided}>
            <FoodRow
              food={item.food}
              portion={item.food.portion}
              onPress={() => setEditedItem(item)}
            />
            {item.alternatives.length > 0 && (
              <AlternativeChips
                item={item}
                isSingleLine={items.length > 1}
                onSelect={(alternativeIndex) =>
                  scanner.updateItem(selectAlternative(item, alternativeIndex))
                }
              />
            )}
          </View>
        ))}
      </View>
      {unrecognised.length > 0 && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          message={describeUnrecognisedParts(unrecognised)}
          action={{ title: 'Reword', onPress: onEditText }}
        />
      )}
      <Button title={`Add ${totalKcal} to today`} onPress={saveResult} />
      <AppText variant="caption" colour="textSecondary" align="center" style={styles.note}>
        {input.source === 'photo'
          ? 'An estimate for a usual portion. Tap it to adjust.'
          : 'These are estimates. Tap a food to adjust it.'}
      </AppText>
      {editedItem && (
        <FoodSheet
          food={editedItem.food}
          removeTitle="Remove from this meal"
          onSave={(food) => scanner.updateItem(editScanItem(editedItem, food))}
          onRemove={() => scanner.removeItem(editedItem)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </ScanCard>
  );
}

const useStyles = createThemedStyles((colours) => ({
  items: { marginVertical: -SPACING.sm - 2 },
  divided: { borderTopWidth: 1, borderTopColor: colours.border },
  note: { marginVertical: -SPACING.xs },
}));
