import { isScheduleEditable } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { Banner, Button, FormScreen, StackHeader } from '../../components/common';
import { ColourField } from '../../components/habits/editor/ColourField';
import { IdentityFields } from '../../components/habits/editor/IdentityFields';
import { ReminderField } from '../../components/habits/editor/ReminderField';
import { ScheduleField } from '../../components/habits/editor/ScheduleField';
import { SphereField } from '../../components/habits/editor/SphereField';
import { useHabitActions } from '../../hooks/habits/useHabitActions';
import { useHabitForm } from '../../hooks/habits/useHabitForm';
import { useHabitList } from '../../hooks/habits/useHabitList';
import { useDraftGuard } from '../../hooks/ui/useDraftGuard';
import type { RootScreenProps } from '../../navigation/routes';
import { HABIT_COLOURS } from '../../theme';
import { MissingHabitScreen } from './MissingHabitScreen';

export function HabitEditorScreen({
  navigation,
  route,
}: RootScreenProps<'HabitEditor'>): ReactElement {
  const { habitId, suggestion } = route.params ?? {};
  const { habits, activeHabits } = useHabitList();
  const { addHabit, updateHabit } = useHabitActions();
  const habit = habits.find(({ id }) => id === habitId);
  const unusedColour =
    HABIT_COLOURS.find(({ value }) => activeHabits.every(({ colour }) => colour !== value)) ??
    HABIT_COLOURS[0];
  const { control, handleSubmit, formState } = useHabitForm(
    habit ?? { ...suggestion, colour: unusedColour.value },
  );
  const releaseDraft = useDraftGuard(formState.isDirty);

  const saveHabit = handleSubmit(async (input) => {
    if (!navigation.isFocused()) {
      // A second tap landed while the editor was closing.
      return;
    }
    if (habit) {
      updateHabit(habit, input);
    } else if (!(await addHabit(input))) {
      return;
    }
    releaseDraft();
    navigation.goBack();
  });

  if (habitId !== undefined && !habit) {
    return <MissingHabitScreen />;
  }
  return (
    <FormScreen
      header={<StackHeader title={habit ? 'Edit habit' : 'New habit'} isModal />}
      footer={<Button title="Save habit" onPress={saveHabit} />}
    >
      <IdentityFields control={control} />
      <ColourField control={control} />
      {!habit || isScheduleEditable(habit) ? (
        <ScheduleField control={control} />
      ) : (
        <Banner
          icon="lock-closed-outline"
          message="This habit is a challenge, so it’s due every day until the challenge ends."
        />
      )}
      <ReminderField control={control} />
      <SphereField control={control} />
    </FormScreen>
  );
}
