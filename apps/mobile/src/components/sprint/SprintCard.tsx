import type { Sprint } from '@moonlap/api-client';
import {
  getSprintDayNumber,
  getSprintPhase,
  isReflectionOpen,
  SPRINT_ACTION_DAYS,
  SPRINT_CYCLE_DAYS,
  SPRINT_TOTAL_HOURS,
  sumLoggedMinutes,
  type LocalDate,
} from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/data/useToday';
import { useCurrentSprint } from '../../hooks/sprint/useCurrentSprint';
import { useSprintEnergy } from '../../hooks/sprint/useSprintEnergy';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { AppText, GradientCard, Logo, Touchable } from '../common';
import { EnergyRing } from './EnergyRing';
import { SegmentStrip } from './SegmentStrip';

const RING_SIZE = 88;

/** The card that leads Today. */
export function SprintCard(): ReactElement {
  const sprint = useCurrentSprint();
  return sprint ? <RunningSprintCard sprint={sprint} /> : <StartSprintCard />;
}

function StartSprintCard(): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <Touchable
      accessibilityLabel="Start a sprint"
      onPress={() => navigation.navigate('SprintSetup')}
    >
      <GradientCard style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="heading" colour="onGradient" style={styles.startTitle}>
            Start a sprint
          </AppText>
          <AppText variant="label" colour="onGradientSecondary">
            {SPRINT_TOTAL_HOURS} hours over {SPRINT_ACTION_DAYS} days,{'\n'}then a week to reflect.
          </AppText>
        </View>
        {!isCompact && <Logo size={72} />}
      </GradientCard>
    </Touchable>
  );
}

interface CardContent {
  overline: string;
  title: string;
  titleSuffix: string;
  segmentCount: number;
  filledCount: number;
}

function getCardContent(sprint: Sprint, today: LocalDate): CardContent {
  const dayNumber = getSprintDayNumber(sprint.startDate, today);
  const actionStrip = { segmentCount: SPRINT_ACTION_DAYS, filledCount: dayNumber };
  const reflectionStrip = {
    segmentCount: SPRINT_CYCLE_DAYS - SPRINT_ACTION_DAYS,
    filledCount: dayNumber - SPRINT_ACTION_DAYS,
  };

  switch (getSprintPhase(sprint, today)) {
    case 'upcoming':
      return {
        overline: 'Your sprint starts',
        title: dayNumber === 0 ? 'Tomorrow' : `In ${1 - dayNumber} days`,
        titleSuffix: '',
        ...actionStrip,
      };
    case 'action':
      return {
        overline: 'Sprint · Action',
        title: `Day ${dayNumber}`,
        titleSuffix: ` of ${SPRINT_ACTION_DAYS}`,
        ...actionStrip,
      };
    case 'reflection':
      return {
        overline: 'Sprint · Reflection',
        title: `Day ${dayNumber}`,
        titleSuffix: ` of ${SPRINT_CYCLE_DAYS}`,
        ...reflectionStrip,
      };
    default:
      return {
        overline: 'Sprint · Reflection',
        title: 'One step left',
        titleSuffix: '',
        ...reflectionStrip,
      };
  }
}

function RunningSprintCard({ sprint }: { sprint: Sprint }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { energies, isLoading } = useSprintEnergy(sprint);
  const { formatHours, formatStatus } = useSprintFormatter();
  const { overline, title, titleSuffix, ...strip } = getCardContent(sprint, today);
  const footnote = isReflectionOpen(sprint, today)
    ? 'Time to look back'
    : `Reward: ${sprint.reward}`;
  const hoursText = isLoading
    ? ''
    : ` ${formatHours(sumLoggedMinutes(energies))} of ${SPRINT_TOTAL_HOURS} hours logged.`;

  return (
    <Touchable
      accessibilityLabel={`Sprint: ${formatStatus(sprint)}.${hoursText} ${footnote}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Sprint' })}
    >
      <GradientCard style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="label" colour="onGradientSecondary">
            {overline}
          </AppText>
          <AppText variant="title" colour="onGradient">
            {title}
            <AppText
              colour="onGradientSecondary"
              maxFontSizeMultiplier={1.4}
              style={styles.titleSuffix}
            >
              {titleSuffix}
            </AppText>
          </AppText>
          <View style={styles.strip}>
            <SegmentStrip {...strip} />
          </View>
          <AppText variant="label" colour="onGradientSecondary" numberOfLines={2}>
            {footnote}
          </AppText>
        </View>
        {isLoading ? (
          <Logo size={RING_SIZE} />
        ) : (
          <EnergyRing energies={energies} size={RING_SIZE} isOnGradient />
        )}
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.lg },
  texts: { flex: 1 },
  startTitle: { fontSize: 19, lineHeight: 25, marginBottom: 2 },
  titleSuffix: { letterSpacing: 0, lineHeight: 35 },
  strip: { marginVertical: SPACING.sm - 2 },
});
