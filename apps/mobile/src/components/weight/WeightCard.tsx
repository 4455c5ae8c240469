import { getDefaultWeightRange, getWeightSeries } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsHistoryLoaded } from '../../hooks/data/useIsHistoryLoaded';
import { useToday } from '../../hooks/data/useToday';
import { useWeightEntries } from '../../hooks/weight/useWeightEntries';
import { SPACING } from '../../theme';
import { AppText, Button, Card, IconBadge, Skeleton } from '../common';
import { WeightChart } from './WeightChart';
import { WeightHeadline } from './WeightHeadline';
import { WeightSheet } from './WeightSheet';

export function WeightCard(): ReactElement {
  const navigation = useNavigation();
  const entries = useWeightEntries();
  const today = useToday();
  const isHistoryLoaded = useIsHistoryLoaded();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const series = useMemo(
    () => getWeightSeries(entries, getDefaultWeightRange(entries, today), today),
    [entries, today],
  );

  if (!isHistoryLoaded) {
    return <Skeleton height={240} />;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!series && <IconBadge icon="scale-outline" />}
        <View style={styles.titles}>
          {series ? (
            <WeightHeadline overline="Weight" kg={entries.at(-1)!.kg} change={series.change} />
          ) : (
            <EmptyHeadline />
          )}
        </View>
        <Button
          title="Log"
          accessibilityLabel="Log weight"
          variant="secondary"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {series && <WeightChart series={series} height={76} />}
      {series && (
        <Button
          title="All entries"
          accessibilityLabel="All entries of your weight"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Weight')}
          style={styles.link}
        />
      )}
      {isSheetOpen && <WeightSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

function EmptyHeadline(): ReactElement {
  return (
    <>
      <AppText weight="bold">Weight</AppText>
      <AppText variant="caption" colour="textSecondary">
        Log it to see your trend
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  link: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
