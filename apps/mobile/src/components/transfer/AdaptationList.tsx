import type { Adaptation } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeAdaptation } from '../../formatting/importPlanText';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING, useTheme } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

const ICONS: Record<Adaptation['code'], IconName> = {
  nameShortened: 'cut-outline',
  notesShortened: 'cut-outline',
  nameInUse: 'copy-outline',
  deletedBefore: 'arrow-undo-outline',
  archivedByLimit: 'archive-outline',
  scheduleChanged: 'calendar-outline',
  schedulesMissing: 'calendar-outline',
  oldHistoryUnscheduled: 'calendar-outline',
  amountsConverted: 'checkmark-circle-outline',
  skipsConverted: 'pause-circle-outline',
  sprintSuperseded: 'flash-outline',
  existingRecordsKept: 'shield-checkmark-outline',
  futureDatesDropped: 'remove-circle-outline',
  historyDropped: 'remove-circle-outline',
  descriptionsDropped: 'remove-circle-outline',
  orphansDropped: 'remove-circle-outline',
};

export function AdaptationList({ adaptations }: { adaptations: Adaptation[] }): ReactElement {
  const { colours } = useTheme();
  const formatter = useFormatter();
  return (
    <View style={styles.list}>
      {adaptations.map((adaptation) => (
        <View key={adaptation.code} style={styles.row}>
          <Icon name={ICONS[adaptation.code]} size={16} colour={colours.primary} />
          <AppText variant="caption" colour="textSecondary" style={styles.text}>
            {describeAdaptation(adaptation, formatter)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
