import {
  getSprintPlan,
  isPlanValid,
  listEndedSprints,
  SPRINT_ACTION_DAYS,
  SPRINT_TOTAL_HOURS,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Banner, Button, FormScreen, FormTextField, StackHeader } from '../../components/common';
import { LastDecisionCard } from '../../components/sprint/LastDecisionCard';
import { PlanCard } from '../../components/sprint/PlanCard';
import { StartDateField } from '../../components/sprint/StartDateField';
import { useRecords } from '../../hooks/data/useRecords';
import { useSprintSetupForm } from '../../hooks/sprint/useSprintSetupForm';
import { useDraftGuard } from '../../hooks/ui/useDraftGuard';
import type { RootScreenProps } from '../../navigation/routes';

const METHOD_SUMMARY = `Share ${SPRINT_TOTAL_HOURS} hours between three spheres, spend them over ${SPRINT_ACTION_DAYS} days, then take a week to reflect.`;

export function SprintSetupScreen({
  navigation,
  route,
}: RootScreenProps<'SprintSetup'>): ReactElement {
  const editedSprintId = route.params?.sprintId;
  const { form, blockingMessage, saveSetup } = useSprintSetupForm(editedSprintId);
  const { control, formState, handleSubmit, setFocus, setValue } = form;
  const plan = useWatch({ control, name: 'plan' });
  const [lastSprint] = listEndedSprints(useRecords('sprints'));
  const markDraftSaved = useDraftGuard(formState.isDirty);

  const submitForm = handleSubmit((setup) => {
    saveSetup(setup);
    markDraftSaved();
    navigation.popTo('Tabs', { screen: 'Sprint' });
  });

  return (
    <FormScreen
      header={<StackHeader isModal title={editedSprintId ? 'Edit sprint' : 'New sprint'} />}
      footer={
        <>
          {blockingMessage && (
            <Banner tone="warning" icon="alert-circle" message={blockingMessage} />
          )}
          <Button
            title={editedSprintId ? 'Save changes' : 'Start sprint'}
            isDisabled={!isPlanValid(plan) || blockingMessage !== undefined}
            onPress={submitForm}
          />
        </>
      }
    >
      {lastSprint ? (
        <LastDecisionCard />
      ) : (
        <Banner tone="primary" icon="flash" message={METHOD_SUMMARY} />
      )}
      <Controller
        control={control}
        name="startDate"
        render={({ field, fieldState }) => (
          <StartDateField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <PlanCard
        plan={plan}
        lastPlan={lastSprint && getSprintPlan(lastSprint)}
        onChange={(nextPlan) => setValue('plan', nextPlan, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="reward"
        label="Reward for finishing"
        placeholder="Something to look forward to"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('penalty')}
      />
      <FormTextField
        control={control}
        name="penalty"
        label="Price for quitting"
        placeholder="Something you’d rather avoid"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
