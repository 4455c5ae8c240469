import { hasErrorCode } from '@moonlap/api-client';
import type { ScanItem } from '@moonlap/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ACCOUNT_QUERY_KEY } from '../data/queryKeys';
import { useApi } from '../data/useApi';
import { requestScan, type ScanInput, type ScanRequest } from './requestScan';
import { useScanItems, type ScanItems } from './useScanItems';

export type ScanState =
  | { status: 'idle' }
  | { status: 'scanning'; input: ScanInput }
  | { status: 'failed'; input: ScanInput; error: Error }
  | { status: 'ready'; input: ScanInput; items: ScanItem[]; unrecognised: string[] };

export interface FoodScanner extends Pick<ScanItems, 'updateItem' | 'removeItem'> {
  state: ScanState;
  /** The last description, kept through a failure or a cancellation. */
  description: string;
  /** Replaces the current scan. The hook deletes a photo when it no longer needs it. */
  startScan(input: ScanInput): void;
  cancelScan(): void;
  /** Ends the scan and forgets the description. */
  clearScan(): void;
}

export function useFoodScan(): FoodScanner {
  const api = useApi();
  const queryClient = useQueryClient();
  const [request, setRequest] = useState<ScanRequest | null>(null);
  const [description, setDescription] = useState('');
  const { items, resetItems, updateItem, removeItem } = useScanItems();
  const mutation = useMutation({
    mutationFn: (scanRequest: ScanRequest) => requestScan(api, scanRequest),
    gcTime: 0,
    onError(error) {
      if (hasErrorCode(error, 'premium_required')) {
        void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      }
    },
  });

  const photo = request?.input.source === 'photo' ? request.input.photo : null;
  useEffect(() => () => request?.controller.abort(), [request]);
  useEffect(() => () => photo?.deleteFile(), [photo]);

  function startScan(input: ScanInput): void {
    const nextRequest = { input, controller: new AbortController() };
    setRequest(nextRequest);
    setDescription(input.source === 'text' ? input.text : '');
    resetItems([]);
    mutation.mutate(nextRequest, { onSuccess: (scan) => resetItems(scan.items) });
  }

  function cancelScan(): void {
    mutation.reset();
    setRequest(null);
  }

  function clearScan(): void {
    cancelScan();
    setDescription('');
  }

  function getState(): ScanState {
    if (!request) {
      return { status: 'idle' };
    }
    const { input } = request;
    if (mutation.isError) {
      return { status: 'failed', input, error: mutation.error };
    }
    if (!mutation.isSuccess) {
      return { status: 'scanning', input };
    }
    const { unrecognised } = mutation.data;
    return items.length > 0 ? { status: 'ready', input, items, unrecognised } : { status: 'idle' };
  }

  return {
    state: getState(),
    description,
    startScan,
    cancelScan,
    clearScan,
    updateItem,
    removeItem,
  };
}

/** Returns true when leaving would lose a result, or a description that may still give one. */
export function hasUnsavedScan(state: ScanState): boolean {
  switch (state.status) {
    case 'idle':
      return false;
    case 'scanning':
      return state.input.source === 'text';
    case 'failed':
      return state.input.source === 'text' && !hasErrorCode(state.error, 'no_food_found');
    case 'ready':
      return true;
  }
}
