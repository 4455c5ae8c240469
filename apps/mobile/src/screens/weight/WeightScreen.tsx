import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import {
  EmptyState,
  IconButton,
  ScreenFrame,
  StackHeader,
  useScreenContentStyle,
} from '../../components/common';
import { WeightHistory } from '../../components/weight/WeightHistory';
import { WeightSheet } from '../../components/weight/WeightSheet';
import { useWeightEntries } from '../../hooks/weight/useWeightEntries';

/** Opens from the weight card, which waits for the history to load. */
export function WeightScreen(): ReactElement {
  const entries = useWeightEntries();
  const contentStyle = useScreenContentStyle();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <ScreenFrame
      header={
        <StackHeader
          title="Weight"
          action={
            <IconButton
              icon="add"
              variant="primary"
              accessibilityLabel="Log weight"
              onPress={openSheet}
            />
          }
        />
      }
    >
      {entries.length > 0 ? (
        <WeightHistory entries={entries} />
      ) : (
        <ScrollView contentContainerStyle={contentStyle}>
          <EmptyState
            emoji="⚖️"
            title="No entries yet"
            message="Log your weight now and then to see where it’s heading."
            action={{ title: 'Log your first weight', onPress: openSheet }}
          />
        </ScrollView>
      )}
      {isSheetOpen && <WeightSheet onClose={() => setIsSheetOpen(false)} />}
    </ScreenFrame>
  );
}
