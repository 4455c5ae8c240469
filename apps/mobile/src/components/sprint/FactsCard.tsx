import { SPRINT_ACTION_DAYS } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SprintResults } from '../../hooks/sprint/useSprintResults';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { createThemedStyles, SPACING, useTheme } from '../../theme';
import { AppText, GradientCard } from '../common';
import { EnergyRing } from './EnergyRing';
import { FactRow } from './FactRow';

const HEADLINE_FACT_COUNT = 3;

/** The card that opens the Reflection form. */
export function FactsCard({ report, facts }: SprintResults): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const isCompact = useIsCompact();
  const headlineTexts = facts.slice(0, HEADLINE_FACT_COUNT).map((fact) => fact.text);
  const otherFacts = facts.slice(HEADLINE_FACT_COUNT);

  return (
    <GradientCard style={styles.card}>
      <View style={isCompact ? styles.stacked : styles.row}>
        <EnergyRing energies={report.energies} size={88} isOnGradient />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" colour="onGradient">
            Your {SPRINT_ACTION_DAYS} days
          </AppText>
          {(facts.length > 0
            ? headlineTexts
            : ['Nothing was tracked, so go by what you remember.']
          ).map((text) => (
            <AppText key={text} variant="label" colour="onGradientSecondary">
              {text}
            </AppText>
          ))}
        </View>
      </View>
      {otherFacts.length > 0 && (
        <View style={styles.otherFacts}>
          {otherFacts.map((fact) => (
            <FactRow
              key={fact.kind}
              fact={fact}
              iconColour={colours.onGradientSecondary}
              textColour="onGradientSecondary"
            />
          ))}
        </View>
      )}
    </GradientCard>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { paddingVertical: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  stacked: { gap: SPACING.md },
  texts: { flexShrink: 1, gap: 1 },
  otherFacts: {
    gap: SPACING.xs + 2,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colours.trackOnGradient,
  },
}));
