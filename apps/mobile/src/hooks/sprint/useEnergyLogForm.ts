import { zodResolver } from '@hookform/resolvers/zod';
import type { Sphere, Sprint } from '@moonlap/api-client';
import { findSphereFurthestBehind, getLatestActionDate, INPUT_LIMITS } from '@moonlap/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { buildNumberField } from '../../formatting/fieldSchemas';
import { useToday } from '../data/useToday';
import { useServices } from '../useServices';
import type { EnergyLogInput } from './useEnergyLogActions';
import { useSprintEnergy } from './useSprintEnergy';

const DEFAULT_MINUTES = 30;

export const MINUTES_FIELD = buildNumberField(INPUT_LIMITS.logMinutes, {
  unit: 'minutes',
  isInteger: true,
});

const ENERGY_LOG_SCHEMA = z.object({
  id: z.string(),
  sphere: z.custom<Sphere>(),
  date: z.string(),
  minutes: MINUTES_FIELD,
});

type EnergyLogValues = z.input<typeof ENERGY_LOG_SCHEMA>;

/** What `initial` leaves open starts as the sphere furthest behind, with its last duration. */
export function useEnergyLogForm(
  sprint: Sprint,
  initial: Partial<EnergyLogInput>,
): UseFormReturn<EnergyLogValues, unknown, EnergyLogInput> {
  const { generateUuid } = useServices();
  const today = useToday();
  const { logs, energies } = useSprintEnergy(sprint);

  // One id for the life of the form, so that a double tap saves one entry.
  const [defaultValues] = useState(() => {
    const sphere = initial.sphere ?? findSphereFurthestBehind(energies)?.sphere ?? 'drive';
    const minutes =
      initial.minutes ?? logs.find((log) => log.sphere === sphere)?.minutes ?? DEFAULT_MINUTES;
    return {
      id: initial.id ?? generateUuid(),
      sphere,
      date: initial.date ?? getLatestActionDate(sprint, today),
      minutes: String(minutes),
    };
  });

  return useForm({ resolver: zodResolver(ENERGY_LOG_SCHEMA), defaultValues });
}
