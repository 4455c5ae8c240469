import type { EnergyLog } from '@moonlap/api-client';
import { SPHERE_NAMES } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { SPHERE_COLOURS } from '../../theme';
import { IconBadge, ListRow } from '../common';
import { SPHERE_ICONS } from './sphereIcons';

interface EnergyLogRowProps {
  log: EnergyLog;
  isDateHidden?: boolean;
  /** Without it the row is read-only. */
  onSelect?(log: EnergyLog): void;
}

export function EnergyLogRow({ log, isDateHidden, onSelect }: EnergyLogRowProps): ReactElement {
  const { formatDay, formatDuration } = useSprintFormatter();
  return (
    <ListRow
      leading={
        <IconBadge icon={SPHERE_ICONS[log.sphere]} colour={SPHERE_COLOURS[log.sphere]} size={36} />
      }
      title={SPHERE_NAMES[log.sphere]}
      subtitle={isDateHidden ? undefined : formatDay(log.date)}
      value={formatDuration(log.minutes)}
      onPress={onSelect && (() => onSelect(log))}
    />
  );
}
