import type { FoodItem } from '@moonlap/api-client';
import { createScanItem, type ScanItem } from '@moonlap/domain';
import { useState } from 'react';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';

export interface ScanItems {
  items: ScanItem[];
  resetItems(foodItems: FoodItem[]): void;
  updateItem(item: ScanItem): void;
  /** Offers Undo, which has no effect once the result is saved or replaced. */
  removeItem(item: ScanItem): void;
}

/** Holds the editable items of the current scan result. */
export function useScanItems(): ScanItems {
  const { generateUuid } = useServices();
  const { showToast } = useOverlays();
  const [items, setItems] = useState<ScanItem[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);

  return {
    items: items.filter(({ id }) => !removedIds.includes(id)),

    resetItems(foodItems) {
      setItems(foodItems.map((foodItem) => createScanItem(foodItem, generateUuid())));
      setRemovedIds([]);
    },

    updateItem: (item) =>
      setItems((current) => current.map((other) => (other.id === item.id ? item : other))),

    removeItem({ id, food }) {
      const restoreItem = (): void => setRemovedIds((ids) => ids.filter((other) => other !== id));
      setRemovedIds((ids) => [...ids, id]);
      showToast({
        message: `Removed ${food.name}.`,
        action: { title: 'Undo', onPress: restoreItem },
      });
    },
  };
}
