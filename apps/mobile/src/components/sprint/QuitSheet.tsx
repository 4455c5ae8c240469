import type { Sprint } from '@moonlap/api-client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSprintEnding } from '../../hooks/sprint/useSprintEnding';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { AppText, Button, Sheet } from '../common';

/** Confirms quitting by showing the user's own price. */
export function QuitSheet({ sprint, onClose }: { sprint: Sprint; onClose(): void }): ReactElement {
  const styles = useStyles();
  const { quitSprint } = useSprintEnding(sprint.id);

  return (
    <Sheet title="Quit this sprint?" onClose={onClose}>
      <View accessible style={styles.price}>
        <AppText variant="label" weight="semiBold" colour="textSecondary" align="center">
          The price you set for quitting
        </AppText>
        <AppText variant="subtitle" align="center">
          {sprint.penalty}
        </AppText>
      </View>
      <AppText colour="textSecondary">
        You also give up your reward, “{sprint.reward}”. Your hours stay in your history, but the
        sprint can’t be resumed.
      </AppText>
      <Button title="Keep going" onPress={onClose} />
      <Button
        title="Quit and pay the price"
        variant="dangerText"
        size="small"
        onPress={quitSprint}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colours) => ({
  price: {
    gap: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colours.background,
  },
}));
