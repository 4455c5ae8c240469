import { z } from 'zod';
import { defineLocalValue, type LocalValueStore } from './localValueStore';

export const SYNC_PROGRESS = defineLocalValue({
  key: 'sync-progress',
  schema: z.object({
    cursor: z.number(),
    isFirstPullComplete: z.boolean(),
    lastSyncedAt: z.string().nullable(),
  }),
  defaultValue: { cursor: 0, isFirstPullComplete: false, lastSyncedAt: null },
});

/** Makes the next pull fetch every record again. */
export function resetCursor(values: LocalValueStore): void {
  values.setValue(SYNC_PROGRESS, (progress) => ({ ...progress, cursor: 0 }));
}
