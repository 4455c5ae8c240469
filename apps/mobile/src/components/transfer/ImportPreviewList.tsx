import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { describePlanCounts } from '../../formatting/importPlanText';
import type { ImportPreview } from '../../hooks/transfer/useImport';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import {
  Banner,
  Button,
  Card,
  ScreenFooter,
  SectionHeader,
  useScreenContentStyle,
} from '../common';
import { AdaptationList } from './AdaptationList';
import { PlannedHabitCard } from './PlannedHabitCard';
import { PreviewSummary } from './PreviewSummary';

interface ImportPreviewListProps {
  preview: ImportPreview;
  onConfirm(): void;
  onCancel(): void;
  onOfferPremium(): void;
}

export function ImportPreviewList({
  preview,
  onConfirm,
  onCancel,
  onOfferPremium,
}: ImportPreviewListProps): ReactElement {
  const formatter = useFormatter();
  const { plan } = preview;
  const limitedCount = plan.habits.filter(({ adaptations }) =>
    adaptations.some(({ code }) => code === 'archivedByLimit'),
  ).length;
  useAnnouncement(`Preview: ${describePlanCounts(plan, formatter)}`);

  const header = (
    <View style={styles.header}>
      <PreviewSummary preview={preview} />
      {limitedCount > 0 && (
        <Banner
          icon="archive-outline"
          tone="primary"
          message={`${formatter.formatCount(limitedCount, 'habit arrives', 'habits arrive')} archived on the free plan, history included.`}
          action={{ title: 'See Premium', onPress: onOfferPremium }}
        />
      )}
      {plan.adaptations.length > 0 && (
        <Card>
          <AdaptationList adaptations={plan.adaptations} />
        </Card>
      )}
      {plan.habits.length > 0 && <SectionHeader title="Habits in this file" />}
    </View>
  );

  return (
    <>
      <FlatList
        data={plan.habits}
        keyExtractor={({ habit }) => habit.id}
        renderItem={({ item }) => <PlannedHabitCard planned={item} />}
        ListHeaderComponent={header}
        contentContainerStyle={useScreenContentStyle(true)}
      />
      <ScreenFooter style={styles.footer}>
        {plan.changes.length === 0 ? (
          <Button title="Done" onPress={onCancel} style={styles.mainButton} />
        ) : (
          <>
            <Button title="Cancel" variant="secondary" onPress={onCancel} style={styles.button} />
            <Button title="Import" onPress={onConfirm} style={styles.mainButton} />
          </>
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1 },
  mainButton: { flexGrow: 3 },
});
