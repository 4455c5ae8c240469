import type { WeightEntry } from '@moonlap/api-client';
import { getDefaultWeightRange, getWeightSeries, type WeightRange } from '@moonlap/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEntryDay, formatWeight } from '../../formatting/weightText';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { ACCENT_COLOURS, SPACING } from '../../theme';
import { AppText, Card, SegmentedControl, StatTile, TileRow } from '../common';
import { WeightChart } from './WeightChart';
import { WeightHeadline } from './WeightHeadline';

const CHART_HEIGHT = 150;

const RANGE_OPTIONS: { value: WeightRange; title: string }[] = [
  { value: 'month', title: 'Month' },
  { value: 'threeMonths', title: '3 months' },
  { value: 'year', title: 'Year' },
  { value: 'all', title: 'All' },
];

/** `entries` is oldest first, and not empty. */
export function WeightOverview({ entries }: { entries: readonly WeightEntry[] }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const [range, setRange] = useState(() => getDefaultWeightRange(entries, today));
  const series = useMemo(() => getWeightSeries(entries, range, today), [entries, range, today]);
  const latestEntry = entries.at(-1)!;

  return (
    <View style={styles.column}>
      <SegmentedControl
        accessibilityLabel="Period"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
      <Card>
        <WeightHeadline
          overline={`Latest · ${formatEntryDay(latestEntry.date, today, formatter)}`}
          kg={latestEntry.kg}
          change={series?.change ?? null}
        />
        {series ? (
          <WeightChart key={range} series={series} height={CHART_HEIGHT} />
        ) : (
          <View style={styles.emptyChart}>
            <AppText variant="label" colour="textSecondary" align="center">
              Nothing logged in this period. Pick a longer one, or log today’s weight.
            </AppText>
          </View>
        )}
      </Card>
      {series?.change && (
        <TileRow>
          <StatTile
            icon="arrow-down"
            iconColour={ACCENT_COLOURS.calm}
            label="Lowest"
            value={formatWeight(series.lowestKg, formatter)}
          />
          <StatTile
            icon="arrow-up"
            iconColour={ACCENT_COLOURS.flame}
            label="Highest"
            value={formatWeight(series.highestKg, formatter)}
          />
        </TileRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  emptyChart: { minHeight: CHART_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACING.xxl },
});
