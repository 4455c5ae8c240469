import type { ImportSource } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IMPORT_SOURCE_NAMES } from '../../formatting/importPlanText';
import { createThemedStyles, SPACING } from '../../theme';
import { Button, Card, ListRow, type IconName } from '../common';
import { CardHeading } from './CardHeading';

const SOURCES: { source: ImportSource; icon: IconName; hint: string }[] = [
  { source: 'loop', icon: 'repeat-outline', hint: 'The zip from Settings › Export as CSV' },
  { source: 'habitBull', icon: 'document-text-outline', hint: 'The CSV file that it exports' },
  { source: 'moonlap', icon: 'moon-outline', hint: 'A zip that you exported here' },
];

export function ImportCard({ onPickFile }: { onPickFile(): void }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <CardHeading
        icon="download-outline"
        title="Bring your history"
        description="Your streaks and notes come along. You see a preview before anything is added."
      />
      <View>
        {SOURCES.map(({ source, icon, hint }) => (
          <View key={source} style={styles.source}>
            <ListRow icon={icon} title={IMPORT_SOURCE_NAMES[source]} subtitle={hint} />
          </View>
        ))}
        <Button title="Choose a file" onPress={onPickFile} style={styles.button} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: SPACING.lg },
  source: { paddingHorizontal: SPACING.md, borderTopWidth: 1, borderTopColor: colours.border },
  button: { marginTop: SPACING.sm },
}));
