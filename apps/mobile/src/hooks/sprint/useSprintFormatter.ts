import { useMemo } from 'react';
import { useToday } from '../data/useToday';
import { useFormatter } from '../useFormatter';
import { createSprintFormatter, type SprintFormatter } from '../../formatting/sprintFormatter';

export function useSprintFormatter(): SprintFormatter {
  const formatter = useFormatter();
  const today = useToday();
  return useMemo(() => createSprintFormatter(formatter, today), [formatter, today]);
}
