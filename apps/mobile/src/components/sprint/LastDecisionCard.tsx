import { getLastDecision } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRecords } from '../../hooks/data/useRecords';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, Button } from '../common';

const COLLAPSED_LINE_COUNT = 4;
/** A decision of more code units starts collapsed. */
const MAX_SHORT_LENGTH = 200;

/** Quotes the last answer to "What will you change?". */
export function LastDecisionCard(): ReactElement | null {
  const styles = useStyles();
  const decision = getLastDecision(useRecords('sprints'), useRecords('reflections'));
  const [isExpanded, setIsExpanded] = useState(false);
  if (decision === undefined) {
    return null;
  }
  const isCollapsed =
    !isExpanded &&
    (decision.length > MAX_SHORT_LENGTH || decision.split('\n').length > COLLAPSED_LINE_COUNT);

  return (
    <View style={styles.card}>
      <AppText variant="label" weight="bold" colour="primary">
        Last time you decided
      </AppText>
      <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>“{decision}”</AppText>
      {isCollapsed && (
        <Button
          title="Read all"
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: {
    gap: 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colours.primaryMuted,
  },
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
}));
