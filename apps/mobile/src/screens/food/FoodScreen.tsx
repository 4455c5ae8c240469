import type { LocalDate } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Screen, StackHeader } from '../../components/common';
import { CameraModal } from '../../components/food/CameraModal';
import { CaptureButtons } from '../../components/food/CaptureButtons';
import { CurrentScan } from '../../components/food/CurrentScan';
import { DayLog } from '../../components/food/DayLog';
import { DaySwitcher } from '../../components/food/DaySwitcher';
import { DescriptionSheet } from '../../components/food/DescriptionSheet';
import { LockedPreview } from '../../components/food/LockedPreview';
import { RecentFoods } from '../../components/food/RecentFoods';
import { TotalsCard } from '../../components/food/TotalsCard';
import { useIsPremium } from '../../hooks/data/useIsPremium';
import { useRecords } from '../../hooks/data/useRecords';
import { useToday } from '../../hooks/data/useToday';
import { hasUnsavedScan, useFoodScan } from '../../hooks/food/useFoodScan';
import { useMealCapture } from '../../hooks/food/useMealCapture';
import { useDraftGuard } from '../../hooks/ui/useDraftGuard';
import { useOverlays } from '../../hooks/ui/useOverlays';

export function FoodScreen(): ReactElement {
  const today = useToday();
  const isPremium = useIsPremium();
  const hasEntries = useRecords('foodEntries').length > 0;
  const { showPaywall } = useOverlays();
  const scanner = useFoodScan();
  const capture = useMealCapture(scanner);
  // Null follows today across midnight.
  const [earlierDate, setEarlierDate] = useState<LocalDate | null>(null);
  const date = earlierDate ?? today;
  const { status } = scanner.state;
  const isPreview = !isPremium && !hasEntries && status === 'idle';
  useDraftGuard(hasUnsavedScan(scanner.state));

  const captureButtons = <CaptureButtons capture={capture} isScanning={status === 'scanning'} />;
  const todayActions = (
    <>
      {captureButtons}
      <CurrentScan scanner={scanner} onDescribe={capture.editDescription} />
      {status === 'idle' && isPremium && <RecentFoods />}
      {status === 'idle' && !isPremium && (
        <Banner
          icon="lock-closed-outline"
          message="Adding meals needs Premium. Your log stays here."
          action={{ title: 'See plans', onPress: () => showPaywall('foodScanner') }}
        />
      )}
    </>
  );

  return (
    <Screen header={<StackHeader title="Food" />}>
      {isPreview ? (
        <>
          <LockedPreview />
          {captureButtons}
        </>
      ) : (
        <>
          <DaySwitcher
            date={date}
            onChange={(nextDate) => setEarlierDate(nextDate < today ? nextDate : null)}
          />
          <TotalsCard date={date} />
          {earlierDate === null && todayActions}
          <DayLog date={date} />
          {earlierDate !== null && (
            <Button
              title="Back to today"
              variant="secondary"
              onPress={() => setEarlierDate(null)}
            />
          )}
        </>
      )}
      {capture.activeMethod === 'camera' && (
        <CameraModal
          onCapture={(photo) => capture.submitInput({ source: 'photo', photo })}
          onClose={capture.closeCapture}
        />
      )}
      {capture.activeMethod === 'text' && (
        <DescriptionSheet
          initialText={scanner.description}
          hasResult={status === 'ready'}
          onSubmit={(text) => capture.submitInput({ source: 'text', text })}
          onClose={capture.closeCapture}
        />
      )}
    </Screen>
  );
}
