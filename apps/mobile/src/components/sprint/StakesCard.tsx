import type { Sprint } from '@moonlap/api-client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENT_COLOURS, SPACING, useTheme } from '../../theme';
import { AppText, IconBadge, ListGroup, type IconName } from '../common';

export function StakesCard({ sprint }: { sprint: Sprint }): ReactElement {
  const { colours } = useTheme();
  return (
    <ListGroup>
      <StakeRow icon="gift" colour={ACCENT_COLOURS.gold} label="Your reward" text={sprint.reward} />
      <StakeRow
        icon="pricetag"
        colour={colours.textSecondary}
        label="Your price for quitting"
        text={sprint.penalty}
      />
    </ListGroup>
  );
}

interface StakeRowProps {
  icon: IconName;
  colour: string;
  label: string;
  text: string;
}

function StakeRow({ icon, colour, label, text }: StakeRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconBadge icon={icon} colour={colour} />
      <View style={styles.texts}>
        <AppText variant="caption" colour="textSecondary">
          {label}
        </AppText>
        <AppText weight="bold">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flex: 1 },
});
