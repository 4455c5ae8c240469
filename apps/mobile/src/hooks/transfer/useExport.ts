import { getExportFileName } from '@moonlap/domain';
import { useState } from 'react';
import { useAccount } from '../data/useAccount';
import { useGetToday } from '../data/useGetToday';
import { useServices } from '../useServices';
import { exportAccount } from './accountTransfer';
import { useTaskSignal } from './useTaskSignal';

export type ExportState = { status: 'idle' | 'failed' } | { status: 'running'; progress: number };

export interface Export {
  state: ExportState;
  shareExport(): Promise<void>;
}

export function useExport(): Export {
  const account = useAccount();
  const getToday = useGetToday();
  const { clock, documents } = useServices();
  const renewSignal = useTaskSignal();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  async function shareExport(): Promise<void> {
    const onProgress = (progress: number): void => setState({ status: 'running', progress });
    onProgress(0);
    try {
      const options = { onProgress, signal: renewSignal() };
      const bytes = await exportAccount(account, clock.getNow(), options);
      onProgress(1);
      const fileName = getExportFileName(getToday());
      await documents.shareFile({ bytes, fileName, mimeType: 'application/zip' });
      setState({ status: 'idle' });
    } catch {
      setState({ status: 'failed' });
    }
  }

  return { state, shareExport };
}
