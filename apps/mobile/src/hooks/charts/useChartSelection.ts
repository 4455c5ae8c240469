import { clampToRange } from '@moonlap/domain';
import { useState } from 'react';

export interface ChartSelection {
  /** The last item until the user selects one. */
  index: number;
  isUserSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** An index outside the items selects the nearest end. */
  selectIndex(index: number): void;
  moveSelection(step: number): void;
}

/** Holds the selection by date, so that it keeps its item when `dates` changes. */
export function useChartSelection(dates: readonly string[]): ChartSelection {
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const lastIndex = dates.length - 1;
  const isUserSelected = selectedDate !== null && dates.includes(selectedDate);
  const index = isUserSelected ? dates.indexOf(selectedDate) : lastIndex;

  function selectIndex(nextIndex: number): void {
    setSelectedDate(dates[clampToRange(nextIndex, { min: 0, max: lastIndex })]!);
  }

  return {
    index,
    isUserSelected,
    isFirst: index === 0,
    isLast: index === lastIndex,
    selectIndex,
    moveSelection: (step) => selectIndex(index + step),
  };
}
