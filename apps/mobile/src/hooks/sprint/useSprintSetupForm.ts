import { zodResolver } from '@hookform/resolvers/zod';
import type { EnergyLog, Sprint } from '@moonlap/api-client';
import {
  applySprintSetup,
  EVEN_SPRINT_PLAN,
  findLogOutsideActionDays,
  getSprintPlan,
  getStartDateRange,
  INPUT_LIMITS,
  isPlanValid,
  isSetupEditable,
  listSprintLogs,
  MAX_START_DAYS_AGO,
  MAX_START_DAYS_AHEAD,
  type LocalDate,
  type SprintPlan,
  type SprintSetup,
} from '@moonlap/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { buildTextField } from '../../formatting/fieldSchemas';
import { useRecord } from '../data/useRecord';
import { useRecordStore } from '../data/useRecordStore';
import { useToday } from '../data/useToday';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';
import { useCurrentSprint } from './useCurrentSprint';

const BASE_SCHEMA = z.object({
  plan: z.custom<SprintPlan>().refine(isPlanValid),
  reward: buildTextField(INPUT_LIMITS.sprintStake, 'Name a reward worth finishing for.'),
  penalty: buildTextField(INPUT_LIMITS.sprintStake, 'Name a price you’d rather not pay.'),
});

export interface SprintSetupForm {
  form: UseFormReturn<SprintSetup>;
  /** Says why the setup cannot be saved, whatever its values. */
  blockingMessage: string | undefined;
  saveSetup(setup: SprintSetup): void;
}

function getInitialValues(sprint: Sprint | undefined, today: LocalDate): SprintSetup {
  if (!sprint) {
    return { startDate: today, plan: EVEN_SPRINT_PLAN, reward: '', penalty: '' };
  }
  return {
    startDate: sprint.startDate,
    plan: getSprintPlan(sprint),
    reward: sprint.reward,
    penalty: sprint.penalty,
  };
}

/** Sets up a new sprint, or corrects the one with `editedSprintId`. */
export function useSprintSetupForm(editedSprintId: string | undefined): SprintSetupForm {
  const store = useRecordStore();
  const { clock, generateUuid, haptics } = useServices();
  const { formatDate } = useFormatter();
  const today = useToday();
  // One id for the life of the form, so that a double tap saves one sprint.
  const [id] = useState(() => editedSprintId ?? generateUuid());
  const sprint = useRecord('sprints', id);
  const currentSprint = useCurrentSprint();

  function getStartDateError(startDate: LocalDate, logs: readonly EnergyLog[]): string | undefined {
    const { minDate, maxDate } = getStartDateRange(today);
    if (startDate < minDate || startDate > maxDate) {
      return `Pick a day from ${MAX_START_DAYS_AGO} days ago to ${MAX_START_DAYS_AHEAD} days ahead.`;
    }
    const log = findLogOutsideActionDays(logs, startDate);
    return (
      log &&
      `You logged time on ${formatDate(log.date, 'dayMonth')}. Pick a start that includes that day, or delete the entry first.`
    );
  }

  function getBlockingMessage(): string | undefined {
    if (currentSprint && currentSprint.id !== id) {
      return 'Another sprint is already running. Finish or quit it before you start this one.';
    }
    if (editedSprintId && !(sprint && isSetupEditable(sprint, today))) {
      return 'This sprint’s setup can no longer be changed.';
    }
    return undefined;
  }

  const startDateField = z.string().superRefine((startDate, context) => {
    const message = getStartDateError(
      startDate,
      listSprintLogs(store.getRecords('energyLogs'), id),
    );
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  });
  const form = useForm<SprintSetup>({
    resolver: zodResolver(BASE_SCHEMA.extend({ startDate: startDateField })),
    defaultValues: getInitialValues(sprint, today),
  });

  return {
    form,
    blockingMessage: getBlockingMessage(),
    saveSetup(setup) {
      store.saveRecord(
        'sprints',
        applySprintSetup(sprint ?? { id, createdAt: clock.getNow().toISOString() }, setup),
      );
      haptics.playSuccess();
    },
  };
}
