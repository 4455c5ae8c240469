import { INPUT_LIMITS, isWaterGoalMet } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatGlassCount } from '../../formatting/waterText';
import { useToday } from '../../hooks/data/useToday';
import { useWaterActions } from '../../hooks/water/useWaterActions';
import { useWaterProgress } from '../../hooks/water/useWaterProgress';
import { SPACING } from '../../theme';
import { AppText, IconButton } from '../common';
import { WaterGlass } from './WaterGlass';

const BUTTON_SIZE = 54;

export function WaterCounter(): ReactElement {
  const progress = useWaterProgress(useToday());
  const { addGlass, removeGlass } = useWaterActions();
  const { min, max } = INPUT_LIMITS.waterGlasses;
  const isGoalMet = isWaterGoalMet(progress);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          accessibilityLabel="Remove a glass"
          size={BUTTON_SIZE}
          isDisabled={progress.glasses <= min}
          onPress={removeGlass}
        />
        <WaterGlass progress={progress} />
        <IconButton
          icon="add"
          accessibilityLabel="Add a glass"
          variant="primary"
          size={BUTTON_SIZE}
          isDisabled={progress.glasses >= max}
          onPress={addGlass}
        />
      </View>
      <AppText
        variant="label"
        weight="semiBold"
        colour={isGoalMet ? 'success' : 'textSecondary'}
        align="center"
      >
        {isGoalMet
          ? 'Goal reached. Well done!'
          : `${formatGlassCount(progress.goal - progress.glasses)} to go`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
});
