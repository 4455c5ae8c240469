import type { LocalDate } from '@moonlap/domain';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsPremium } from '../../hooks/data/useIsPremium';
import { useToday } from '../../hooks/data/useToday';
import { useIsCompact } from '../../hooks/ui/useIsCompact';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { Banner, Button, Screen, StackHeader } from '../common';
import { DayLog } from './DayLog';
import { DaySwitcher } from './DaySwitcher';
import { RecentFoods } from './RecentFoods';
import { TotalsCard } from './TotalsCard';

/** In a lower window, the totals would push a scan's result out of view. */
const MIN_REGULAR_HEIGHT = 700;

interface FoodDiaryProps {
  /** A scan holds the diary on today, where its result will be added. */
  hasScan: boolean;
}

/** One day's totals and log. `children` are the scanner's controls, which only today shows. */
export function FoodDiary({ hasScan, children }: PropsWithChildren<FoodDiaryProps>): ReactElement {
  const today = useToday();
  const isPremium = useIsPremium();
  const isCompact = useIsCompact();
  const { height } = useWindowDimensions();
  // Null follows today across midnight.
  const [earlierDate, setEarlierDate] = useState<LocalDate | null>(null);
  const date = hasScan ? today : (earlierDate ?? today);
  const isToday = date === today;
  const isScanFirst = hasScan && (isCompact || height < MIN_REGULAR_HEIGHT);

  function changeDate(nextDate: LocalDate): void {
    setEarlierDate(nextDate < today ? nextDate : null);
  }

  return (
    <Screen header={<StackHeader title="Food" />}>
      {!hasScan && <DaySwitcher date={date} onChange={changeDate} />}
      {!isScanFirst && <TotalsCard date={date} />}
      {isToday && children}
      {isScanFirst && <TotalsCard date={date} />}
      {isToday && !hasScan && (isPremium ? <RecentFoods /> : <LapseBanner />)}
      <DayLog date={date} />
      {!isToday && (
        <Button title="Back to today" variant="secondary" onPress={() => changeDate(today)} />
      )}
    </Screen>
  );
}

function LapseBanner(): ReactElement {
  const { showPaywall } = useOverlays();
  return (
    <Banner
      icon="lock-closed-outline"
      message="Adding meals needs Premium. Your log stays here."
      action={{ title: 'See plans', onPress: () => showPaywall('foodScanner') }}
    />
  );
}
