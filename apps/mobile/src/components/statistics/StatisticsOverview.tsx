import { sumWeeklyCompletions } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { formatPercent } from '../../formatting/statisticsText';
import { useStatistics } from '../../hooks/statistics/useStatistics';
import { useFormatter } from '../../hooks/useFormatter';
import { ACCENT_COLOURS } from '../../theme';
import { StatTile, TileRow } from '../common';
import { ActivityCard } from './ActivityCard';
import { LockedStatisticsCard } from './LockedStatisticsCard';
import { StreaksCard } from './StreaksCard';
import { TrendCard } from './TrendCard';

export function StatisticsOverview(): ReactElement {
  const { formatNumber } = useFormatter();
  const { weeks, perfectDayCount, currentStreaks, bestStreak } = useStatistics();
  const isPremium = perfectDayCount !== null;

  return (
    <>
      <TileRow>
        {isPremium ? (
          <StatTile
            icon="star"
            iconColour={ACCENT_COLOURS.gold}
            label="Perfect days"
            value={formatNumber(perfectDayCount)}
          />
        ) : (
          <StatTile
            icon="checkmark-done"
            iconColour={ACCENT_COLOURS.gold}
            label="Last 4 weeks"
            value={formatPercent(sumWeeklyCompletions(weeks).percent)}
          />
        )}
        <StatTile
          icon="flame"
          iconColour={ACCENT_COLOURS.flame}
          label="Best streak"
          value={formatNumber(bestStreak)}
        />
        <StatTile
          icon="trending-up"
          iconColour={ACCENT_COLOURS.calm}
          label="This week"
          value={formatPercent(weeks.at(-1)!.percent)}
        />
      </TileRow>
      {isPremium && <ActivityCard weeks={weeks} />}
      <TrendCard weeks={weeks} />
      <StreaksCard currentStreaks={currentStreaks} bestStreak={bestStreak} />
      {!isPremium && <LockedStatisticsCard />}
    </>
  );
}
