import type { Habit } from '@moonlap/api-client';
import { clampToRange } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useHabitActions } from '../../../hooks/habits/useHabitActions';
import { useServices } from '../../../hooks/useServices';
import { MIN_TARGET_SIZE, SPACING, useTheme } from '../../../theme';
import { Icon } from '../../common';
import { HabitListItem } from './HabitListItem';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface SortableHabitListProps {
  habits: Habit[];
  readOnlyIds: ReadonlySet<string>;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** Habits that are reordered by dragging their handle, or by a screen reader's actions. */
export function SortableHabitList({
  habits,
  readOnlyIds,
  scrollRef,
}: SortableHabitListProps): ReactElement {
  const { colours } = useTheme();
  const { haptics } = useServices();
  const { reorderHabits } = useHabitActions();

  function moveHabit(habit: Habit, offset: number): void {
    const habitIds = habits.map(({ id }) => id).filter((id) => id !== habit.id);
    const index = clampToRange(habits.indexOf(habit) + offset, { min: 0, max: habitIds.length });
    habitIds.splice(index, 0, habit.id);
    reorderHabits(habitIds);
    AccessibilityInfo.announceForAccessibility(
      `${habit.name} is now ${index + 1} of ${habits.length}`,
    );
  }

  const dragHandle = habits.length > 1 && (
    <Sortable.Handle>
      <View testID="drag-handle" style={styles.handle}>
        <Icon name="reorder-two" size={24} colour={colours.textSecondary} />
      </View>
    </Sortable.Handle>
  );

  return (
    <Sortable.Grid
      data={habits}
      rowGap={SPACING.sm}
      customHandle
      overDrag="vertical"
      dragActivationDelay={0}
      dragActivationFailOffset={MIN_TARGET_SIZE}
      activeItemScale={1.03}
      inactiveItemOpacity={0.8}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onDragStart={() => haptics.playImpact()}
      onDragEnd={({ data }) => reorderHabits(data.map(({ id }) => id))}
      renderItem={({ item }) => (
        <HabitListItem
          habit={item}
          isReadOnly={readOnlyIds.has(item.id)}
          trailing={dragHandle}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveHabit(item, nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TARGET_SIZE, height: 60, alignItems: 'center', justifyContent: 'center' },
});
