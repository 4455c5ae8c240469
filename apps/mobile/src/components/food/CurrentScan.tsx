import type { ReactElement } from 'react';
import type { FoodScanner } from '../../hooks/food/useFoodScan';
import { ScanFailure } from './ScanFailure';
import { ScanProgress } from './ScanProgress';
import { ScanResult } from './ScanResult';

interface CurrentScanProps {
  scanner: FoodScanner;
  onDescribe(): void;
}

export function CurrentScan({ scanner, onDescribe }: CurrentScanProps): ReactElement | null {
  const { state } = scanner;
  switch (state.status) {
    case 'idle':
      return null;
    case 'scanning':
      return <ScanProgress input={state.input} onCancel={scanner.cancelScan} />;
    case 'failed':
      return (
        <ScanFailure
          input={state.input}
          error={state.error}
          onRetry={() => scanner.startScan(state.input)}
          onDescribe={onDescribe}
          onDiscard={scanner.clearScan}
        />
      );
    case 'ready':
      return <ScanResult result={state} scanner={scanner} onEditText={onDescribe} />;
  }
}
