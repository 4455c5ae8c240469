import type { SphereEnergy } from '@moonlap/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { Card } from '../common';
import { EnergyRing } from './EnergyRing';
import { SphereLabel } from './SphereLabel';

const MAX_RING_SIZE = 164;
const RING_WIDTH_RATIO = 0.42;

/** The energy ring and its legend, above `children`. */
export function EnergyCard({
  energies,
  children,
}: PropsWithChildren<{ energies: readonly SphereEnergy[] }>): ReactElement {
  const { formatHours } = useSprintFormatter();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();

  function describeEnergy({
    loggedMinutes,
    plannedMinutes,
    remainingMinutes,
  }: SphereEnergy): string {
    return `${formatHours(loggedMinutes)} of ${formatHours(plannedMinutes)} h${remainingMinutes === 0 ? ' ✓' : ''}`;
  }

  return (
    <Card>
      <View style={[styles.chart, isCompact && styles.stacked]}>
        <EnergyRing
          energies={energies}
          size={Math.min(MAX_RING_SIZE, Math.round(width * RING_WIDTH_RATIO))}
        />
        <View style={styles.legend}>
          {energies.map((energy) => (
            <SphereLabel
              key={energy.sphere}
              sphere={energy.sphere}
              detail={describeEnergy(energy)}
            />
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  stacked: { flexDirection: 'column' },
  legend: { flexShrink: 1, gap: SPACING.md - 1, marginHorizontal: 'auto' },
});
