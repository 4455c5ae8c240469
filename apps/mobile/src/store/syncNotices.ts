import type { ChangeCode, CollectionName } from '@moonlap/api-client';
import type { LocalDate } from '@moonlap/domain';
import { z } from 'zod';
import { isCollectionName } from './collections';
import { defineLocalValue, type LocalValueStore } from './localValueStore';

const MAX_NOTICES_PER_KIND = 20;

/** `storage_corrupt`: stored records were unreadable, and are pulled from the server again. */
export type SyncNoticeCode = ChangeCode | 'storage_corrupt';

/** Tells the user of a change that was not stored as they made it. */
export interface SyncNotice {
  id: string;
  code: SyncNoticeCode;
  collection: CollectionName;
  recordId: string | null;
  /** The name of the record, or of the habit that it belongs to. */
  name: string | null;
  date: LocalDate | null;
  /** Above 1 when the notice also stands for further changes of its code and collection. */
  changeCount: number;
}

export const SYNC_NOTICES = defineLocalValue<SyncNotice[]>({
  key: 'sync-notices',
  schema: z.array(
    z.object({
      id: z.string(),
      code: z.custom<SyncNoticeCode>((code) => typeof code === 'string'),
      collection: z.custom<CollectionName>(isCollectionName),
      recordId: z.string().nullable(),
      name: z.string().nullable(),
      date: z.string().nullable(),
      changeCount: z.number(),
    }),
  ),
  defaultValue: [],
});

function appendNotice(notices: SyncNotice[], notice: SyncNotice): SyncNotice[] {
  if (notices.some(({ id }) => id === notice.id)) {
    return notices;
  }
  const similarNotices = notices.filter(
    ({ code, collection }) => code === notice.code && collection === notice.collection,
  );
  if (similarNotices.length < MAX_NOTICES_PER_KIND) {
    return [...notices, notice];
  }
  return notices.map((other) =>
    other === similarNotices.at(-1) ? { ...other, changeCount: other.changeCount + 1 } : other,
  );
}

export function addNotices(values: LocalValueStore, newNotices: readonly SyncNotice[]): void {
  values.setValue(SYNC_NOTICES, (notices) => newNotices.reduce(appendNotice, notices));
}

export function dismissNotices(values: LocalValueStore, ids: readonly string[]): void {
  values.setValue(SYNC_NOTICES, (notices) => notices.filter(({ id }) => !ids.includes(id)));
}
