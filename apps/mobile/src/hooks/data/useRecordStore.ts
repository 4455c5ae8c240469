import type { RecordStore } from '../../store/recordStore';
import { useAccount } from './useAccount';

export type { RecordDraft, RecordStore, RecordWrite } from '../../store/recordStore';

/** Returns a stable object for event handlers. It causes no render when records change. */
export function useRecordStore(): RecordStore {
  return useAccount().records;
}
