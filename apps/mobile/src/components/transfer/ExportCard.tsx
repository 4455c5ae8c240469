import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExport } from '../../hooks/transfer/useExport';
import { SPACING } from '../../theme';
import { Banner, Button, Card } from '../common';
import { CardHeading } from './CardHeading';
import { TaskProgress } from './TaskProgress';

export function ExportCard(): ReactElement {
  const { state, shareExport } = useExport();
  return (
    <Card style={styles.card}>
      <CardHeading
        icon="share-outline"
        title="Take a copy"
        description="One zip with your habits, sprints, water, weight and food. It opens in a spreadsheet, and in Moonlap again."
      />
      {state.status === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message="The export couldn’t be made. Check that your phone has free space, then try again."
        />
      )}
      {state.status === 'running' ? (
        <View style={styles.progress}>
          <TaskProgress label="Packing your data" fraction={state.progress} />
        </View>
      ) : (
        <Button title="Export everything" variant="secondary" onPress={shareExport} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  progress: { minHeight: 52, justifyContent: 'center' },
});
