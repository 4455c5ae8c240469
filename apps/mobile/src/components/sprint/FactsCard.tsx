import { SPRINT_ACTION_DAYS } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SprintResults } from '../../hooks/sprint/useSprintResults';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { SPACING } from '../../theme';
import { AppText, GradientCard } from '../common';
import { EnergyRing } from './EnergyRing';
import { FactList } from './FactList';

const HEADLINE_FACT_COUNT = 3;

/** The card that opens the Reflection form. */
export function FactsCard({ report, facts }: SprintResults): ReactElement {
  const isCompact = useIsCompact();
  const headlineTexts =
    facts.length > 0
      ? facts.slice(0, HEADLINE_FACT_COUNT).map((fact) => fact.text)
      : ['Nothing was tracked, so go by what you remember.'];

  return (
    <GradientCard style={styles.card}>
      <View style={isCompact ? styles.stacked : styles.row}>
        <EnergyRing energies={report.energies} size={88} isOnGradient />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" colour="onGradient">
            Your {SPRINT_ACTION_DAYS} days
          </AppText>
          {headlineTexts.map((text) => (
            <AppText key={text} variant="label" colour="onGradientSecondary">
              {text}
            </AppText>
          ))}
        </View>
      </View>
      <FactList facts={facts.slice(HEADLINE_FACT_COUNT)} isOnGradient />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  stacked: { gap: SPACING.md },
  texts: { flexShrink: 1, gap: 1 },
});
