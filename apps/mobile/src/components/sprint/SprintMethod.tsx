import {
  SPHERE_DESCRIPTIONS,
  SPHERE_NAMES,
  SPHERES,
  SPRINT_ACTION_DAYS,
  SPRINT_CYCLE_DAYS,
  SPRINT_TOTAL_HOURS,
} from '@moonlap/domain';
import type { Sphere } from '@moonlap/api-client';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ACCENT_COLOURS, SPACING, SPHERE_COLOURS } from '../../theme';
import {
  AppText,
  Card,
  GradientCard,
  IconBadge,
  ListGroup,
  ListRow,
  Logo,
  SectionHeader,
} from '../common';
import { SegmentStrip } from './SegmentStrip';
import { SPHERE_ICONS } from './sphereIcons';

const MIN_WIDTH_FOR_LOGO = 370;
const REFLECTION_DAYS = SPRINT_CYCLE_DAYS - SPRINT_ACTION_DAYS;

const SPHERE_EXAMPLES: Record<Sphere, string> = {
  drive: 'The early run, the hard call',
  foundation: 'Cooking, tidying, stretching',
  joy: 'Music, friends, a long bath',
};

/** Explains the cycle and the three spheres. */
export function SprintMethod(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLogo = width / fontScale >= MIN_WIDTH_FOR_LOGO;

  return (
    <>
      <GradientCard style={styles.hero}>
        <View style={styles.row}>
          <AppText variant="subtitle" colour="onGradient" style={styles.flexible}>
            {SPRINT_ACTION_DAYS} days of action.{'\n'}One week to reflect.
          </AppText>
          {hasRoomForLogo && <Logo size={64} />}
        </View>
        <View style={styles.timeline}>
          <TimelinePart
            label="Act and log your time"
            dayCount={SPRINT_ACTION_DAYS}
            filledCount={SPRINT_ACTION_DAYS}
          />
          <TimelinePart label="Reflect" dayCount={REFLECTION_DAYS} filledCount={0} />
        </View>
      </GradientCard>
      <Card style={styles.spheres}>
        <SectionHeader title={`${SPRINT_TOTAL_HOURS} hours, three spheres`} />
        {SPHERES.map((sphere) => (
          <ListRow
            key={sphere}
            leading={<IconBadge icon={SPHERE_ICONS[sphere]} colour={SPHERE_COLOURS[sphere]} />}
            title={SPHERE_NAMES[sphere]}
            subtitle={`${SPHERE_DESCRIPTIONS[sphere]}.\n${SPHERE_EXAMPLES[sphere]}.`}
          />
        ))}
      </Card>
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="gift" colour={ACCENT_COLOURS.gold} />}
          title="You set the stakes"
          subtitle="A reward for finishing, a price for quitting, and a PDF of what you learned to keep."
        />
      </ListGroup>
    </>
  );
}

function TimelinePart({
  label,
  dayCount,
  filledCount,
}: {
  label: string;
  dayCount: number;
  filledCount: number;
}): ReactElement {
  return (
    <View style={[styles.timelinePart, { flex: dayCount }]}>
      <SegmentStrip segmentCount={dayCount} filledCount={filledCount} />
      <AppText variant="caption" colour="onGradientSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  flexible: { flex: 1 },
  timeline: { flexDirection: 'row', gap: SPACING.sm },
  timelinePart: { gap: SPACING.sm - 2 },
  spheres: { gap: 0, paddingBottom: SPACING.sm },
});
