import type { PlannedHabit } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describePlannedHabit } from '../../formatting/importPlanText';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, Card, EmojiBadge } from '../common';
import { AdaptationList } from './AdaptationList';

export function PlannedHabitCard({ planned }: { planned: PlannedHabit }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { habit, status, adaptations } = planned;
  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <EmojiBadge emoji={habit.icon} colour={habit.colour} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText weight="bold" style={styles.name}>
              {habit.name}
            </AppText>
            {status === 'new' && habit.archived && (
              <View style={styles.tag}>
                <AppText variant="caption" weight="semiBold">
                  Archived
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="caption" colour="textSecondary">
            {describePlannedHabit(planned, formatter)}
          </AppText>
        </View>
      </View>
      {adaptations.length > 0 && (
        <View style={styles.adaptations}>
          <AdaptationList adaptations={adaptations} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { padding: SPACING.md + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  tag: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colours.surfaceMuted,
  },
  adaptations: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colours.border },
}));
