import { INPUT_LIMITS, isWaterGoalMet } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWaterProgress } from '../../formatting/waterText';
import { useToday } from '../../hooks/data/useToday';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useWaterActions } from '../../hooks/water/useWaterActions';
import { useWaterProgress } from '../../hooks/water/useWaterProgress';
import { ACCENT_COLOURS, SPACING, useTheme } from '../../theme';
import { AppText, Button, Card, Icon, IconBadge, Touchable } from '../common';
import { WaterSegments } from './WaterSegments';

export function WaterWidget(): ReactElement {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const progress = useWaterProgress(useToday());
  const { addGlass } = useWaterActions();
  const isCompact = useIsCompact();
  const progressText = formatWaterProgress(progress);

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`Water, ${progressText}`}
        onPress={() => navigation.navigate('Water')}
        style={styles.summary}
      >
        {!isCompact && <IconBadge icon="water" colour={ACCENT_COLOURS.water} />}
        <View style={styles.progress}>
          <View style={styles.titles}>
            <AppText weight="bold">Water</AppText>
            <AppText variant="label" colour="textSecondary">
              {progressText}
            </AppText>
            {isWaterGoalMet(progress) && (
              <Icon name="checkmark-circle" size={15} colour={colours.success} />
            )}
          </View>
          <WaterSegments progress={progress} />
        </View>
      </Touchable>
      <Button
        title="+1"
        accessibilityLabel="+1 glass"
        variant="secondary"
        size="small"
        isDisabled={progress.glasses >= INPUT_LIMITS.waterGlasses.max}
        onPress={addGlass}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: SPACING.md + 1,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md + 1,
  },
  progress: { flex: 1, gap: SPACING.sm - 1 },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs + 1,
  },
});
