import type { ReactElement } from 'react';
import { CameraModal } from '../../components/food/CameraModal';
import { CaptureButtons } from '../../components/food/CaptureButtons';
import { CurrentScan } from '../../components/food/CurrentScan';
import { DescriptionSheet } from '../../components/food/DescriptionSheet';
import { FoodDiary } from '../../components/food/FoodDiary';
import { LockedPreview } from '../../components/food/LockedPreview';
import { useIsPremium } from '../../hooks/data/useIsPremium';
import { useRecords } from '../../hooks/data/useRecords';
import { hasUnsavedScan, useFoodScan } from '../../hooks/food/useFoodScan';
import { useMealCapture } from '../../hooks/food/useMealCapture';
import { useDraftGuard } from '../../hooks/ui/useDraftGuard';

export function FoodScreen(): ReactElement {
  const isPremium = useIsPremium();
  const hasEntries = useRecords('foodEntries').length > 0;
  const scanner = useFoodScan();
  const capture = useMealCapture(scanner);
  const { status } = scanner.state;
  const hasScan = status !== 'idle';
  useDraftGuard(hasUnsavedScan(scanner.state));

  const captureButtons = <CaptureButtons capture={capture} isScanning={status === 'scanning'} />;
  return (
    <>
      {isPremium || hasEntries || hasScan ? (
        <FoodDiary hasScan={hasScan}>
          {captureButtons}
          <CurrentScan scanner={scanner} onDescribe={capture.editDescription} />
        </FoodDiary>
      ) : (
        <LockedPreview>{captureButtons}</LockedPreview>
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
    </>
  );
}
