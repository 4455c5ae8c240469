import { isHabitRestorable } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  ScreenFrame,
  SectionHeader,
  StackHeader,
  useScreenContentStyle,
} from '../../components/common';
import { BreakSheet } from '../../components/habits/BreakSheet';
import { FirstHabitPrompt } from '../../components/habits/FirstHabitPrompt';
import { HabitListItem } from '../../components/habits/list/HabitListItem';
import { SortableHabitList } from '../../components/habits/list/SortableHabitList';
import { ReadOnlyBanner } from '../../components/habits/ReadOnlyBanner';
import { useToday } from '../../hooks/data/useToday';
import { useHabitActions } from '../../hooks/habits/useHabitActions';
import { useHabitList } from '../../hooks/habits/useHabitList';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme';

export function AllHabitsScreen({ navigation }: RootScreenProps<'AllHabits'>): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const contentStyle = useScreenContentStyle();
  const today = useToday();
  const { habits, activeHabits, inactiveHabits, readOnlyIds } = useHabitList();
  const { restoreFromArchive } = useHabitActions();
  const [isBreakOpen, setIsBreakOpen] = useState(false);
  const addButton = (
    <IconButton
      icon="add"
      variant="primary"
      accessibilityLabel="Add a habit"
      onPress={() => navigation.navigate('HabitEditor')}
    />
  );

  return (
    <ScreenFrame header={<StackHeader title="All habits" action={addButton} />}>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={contentStyle}>
        {habits.length === 0 && <FirstHabitPrompt />}
        {readOnlyIds.size > 0 && <ReadOnlyBanner />}
        {activeHabits.length > 0 && (
          <>
            <SectionHeader
              title="Active"
              detail={activeHabits.length > 1 ? 'Drag to reorder' : undefined}
            />
            <SortableHabitList
              habits={activeHabits}
              readOnlyIds={readOnlyIds}
              scrollRef={scrollRef}
            />
            <ListGroup>
              <ListRow
                icon="pause-circle-outline"
                title="Pause all habits"
                subtitle="For illness or travel"
                onPress={() => setIsBreakOpen(true)}
              />
            </ListGroup>
          </>
        )}
        {inactiveHabits.length > 0 && (
          <View style={styles.archive}>
            <SectionHeader title="Archived" />
            {inactiveHabits.map((habit) => (
              <HabitListItem
                key={habit.id}
                habit={habit}
                trailing={
                  isHabitRestorable(habit, today) && (
                    <Button
                      title="Restore"
                      accessibilityLabel={`Restore ${habit.name}`}
                      variant="secondary"
                      size="small"
                      onPress={() => restoreFromArchive(habit)}
                    />
                  )
                }
              />
            ))}
          </View>
        )}
      </Animated.ScrollView>
      {isBreakOpen && (
        <BreakSheet
          habits={activeHabits.filter(({ id }) => !readOnlyIds.has(id))}
          onClose={() => setIsBreakOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ archive: { gap: SPACING.sm, marginTop: SPACING.sm } });
