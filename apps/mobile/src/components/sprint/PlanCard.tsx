import {
  getPlanTotal,
  INPUT_LIMITS,
  SPHERE_DESCRIPTIONS,
  SPHERE_NAMES,
  SPHERES,
  SPRINT_TOTAL_HOURS,
  type SprintPlan,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { createThemedStyles, RADIUS, SPACING, SPHERE_COLOURS } from '../../theme';
import { AppText, Button, Card, Stepper } from '../common';
import { SphereLabel } from './SphereLabel';

const TOTAL_NOTE = `total must be ${SPRINT_TOTAL_HOURS}`;

interface PlanCardProps {
  plan: SprintPlan;
  /** Offered while it differs from `plan`. */
  lastPlan: SprintPlan | undefined;
  onChange(plan: SprintPlan): void;
}

export function PlanCard({ plan, lastPlan, onChange }: PlanCardProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const total = getPlanTotal(plan);
  const isTotalValid = total === SPRINT_TOTAL_HOURS;
  useAnnouncement(isTotalValid ? undefined : `${total} hours, ${TOTAL_NOTE}`);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          Your {SPRINT_TOTAL_HOURS} hours
        </AppText>
        {isTotalValid ? (
          <AppText variant="label" weight="semiBold" colour="success">
            All planned
          </AppText>
        ) : (
          <AppText variant="label" weight="bold" colour="danger">
            {total} h ·{' '}
            <AppText variant="label" weight="bold" colour="danger">
              {TOTAL_NOTE}
            </AppText>
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.bar}>
        {SPHERES.map((sphere) => (
          <View
            key={sphere}
            style={[
              styles.segment,
              { flex: plan[sphere], backgroundColor: SPHERE_COLOURS[sphere] },
            ]}
          />
        ))}
        {total < SPRINT_TOTAL_HOURS && (
          <View style={[styles.segment, { flex: SPRINT_TOTAL_HOURS - total }]} />
        )}
      </View>
      {SPHERES.map((sphere) => (
        <View key={sphere} style={isCompact ? styles.stacked : styles.row}>
          <View style={!isCompact && styles.label}>
            <SphereLabel
              sphere={sphere}
              detail={SPHERE_DESCRIPTIONS[sphere]}
              detailVariant="caption"
            />
          </View>
          <Stepper
            accessibilityLabel={`${SPHERE_NAMES[sphere]} hours`}
            value={plan[sphere]}
            range={INPUT_LIMITS.sphereHours}
            formatValue={(hours) => `${hours} h`}
            onChange={(hours) => onChange({ ...plan, [sphere]: hours })}
          />
        </View>
      ))}
      {lastPlan && SPHERES.some((sphere) => lastPlan[sphere] !== plan[sphere]) && (
        <Button
          title={`Use last plan: ${SPHERES.map((sphere) => lastPlan[sphere]).join(' / ')} h`}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={() => onChange(lastPlan)}
          style={styles.lastPlan}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bar: { flexDirection: 'row', gap: 3, marginVertical: SPACING.xs },
  segment: { height: 12, borderRadius: RADIUS.round, backgroundColor: colours.surfaceMuted },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stacked: { gap: SPACING.sm, marginBottom: SPACING.sm },
  label: { flex: 1 },
  lastPlan: { marginTop: SPACING.xs },
}));
