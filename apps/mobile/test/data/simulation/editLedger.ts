import { isDeepStrictEqual } from 'node:util';
import type { Change } from '@moonlap/api-client';
import { getOwnerHabitId } from '../../../src/store/collections';
import { buildEntry, type Entry } from '../../../src/store/entry';
import type { SyncNotice } from '../../../src/store/syncNotices';

export interface LoggedEdit {
  deviceIndex: number;
  entry: Entry;
  /** The stamp of the version that the device held before the edit. */
  previousUpdatedAt: string | undefined;
  /** False while a kill may still lose the edit: the app has not confirmed that it is stored. */
  isStored: boolean;
}

function getRecordKey({ collection, id }: Pick<Entry, 'collection' | 'id'>) {
  return `${collection}/${id}`;
}

function isSameVersion(first: Entry, second: Entry) {
  return first.updatedAt === second.updatedAt && isDeepStrictEqual(first.record, second.record);
}

/** The server stores a habit that it archived, or a sprint that it superseded, 1 ms later. */
function isAdjustmentOf(serverEntry: Entry, { updatedAt, record }: Entry) {
  const stored: Record<string, unknown> = serverEntry.record ?? {};
  return (
    record !== null &&
    (stored.archived === true || stored.status === 'superseded') &&
    Date.parse(serverEntry.updatedAt) === Date.parse(updatedAt) + 1
  );
}

/** Logs what users did and what they were told, and judges the server's final state by it. */
export class EditLedger {
  readonly edits: LoggedEdit[] = [];
  private readonly noticeIds = new Set<string>();

  addNotices(deviceIndex: number, notices: readonly SyncNotice[]) {
    notices.forEach(({ id }) => this.noticeIds.add(`${deviceIndex}/${id}`));
  }

  /** Returns a description of each lost edit, wrong stamp and record that nobody wrote. */
  findViolations(serverChanges: Change[]): string[] {
    const serverEntries = new Map(
      serverChanges
        .map((change) => buildEntry(change.collection, change, false))
        .map((entry) => [getRecordKey(entry), entry]),
    );
    const describe = (problem: string) => (value: unknown) =>
      `${problem}: ${JSON.stringify(value)}`;
    return [
      ...this.edits
        .filter(({ entry, previousUpdatedAt = '' }) => entry.updatedAt <= previousUpdatedAt)
        .map(describe('Stamp is not after the replaced version')),
      ...this.edits
        .filter((edit) => edit.isStored && !this.isAccountedFor(edit, serverEntries))
        .map(describe('Edit was lost')),
      ...[...serverEntries.values()]
        .filter((serverEntry) => !this.hasOrigin(serverEntry))
        .map(describe('Record matches no edit')),
    ];
  }

  private getEditsOf(entry: Entry) {
    return this.edits.filter((edit) => getRecordKey(edit.entry) === getRecordKey(entry));
  }

  private hasOrigin(serverEntry: Entry) {
    return this.getEditsOf(serverEntry).some(
      ({ entry }) => isSameVersion(serverEntry, entry) || isAdjustmentOf(serverEntry, entry),
    );
  }

  private isReported({ deviceIndex, entry }: LoggedEdit) {
    return this.noticeIds.has(`${deviceIndex}/${getRecordKey(entry)}/${entry.updatedAt}`);
  }

  private isAccountedFor(edit: LoggedEdit, serverEntries: Map<string, Entry>) {
    const { collection, id, record, updatedAt } = edit.entry;
    const habitId = collection === 'habits' ? id : getOwnerHabitId(collection, id);
    if (serverEntries.get(`habits/${habitId}`)?.record === null) {
      return true;
    }
    if (collection === 'habits' && record === null) {
      return false;
    }

    // The device's later edits replace this one in the queue, so their report covers it.
    const deviceEdits = this.getEditsOf(edit.entry).filter(
      (other) => other.deviceIndex === edit.deviceIndex,
    );
    const ownAndLaterEdits = deviceEdits.slice(deviceEdits.indexOf(edit));
    if (ownAndLaterEdits.some((other) => this.isReported(other))) {
      return true;
    }

    const serverEntry = serverEntries.get(getRecordKey(edit.entry));
    if (!serverEntry) {
      return false;
    }
    const isUnreportedAdjustment =
      ownAndLaterEdits.length === 1 &&
      isAdjustmentOf(serverEntry, edit.entry) &&
      !this.getEditsOf(serverEntry).some(({ entry }) => isSameVersion(serverEntry, entry));
    return serverEntry.updatedAt >= updatedAt && !isUnreportedAdjustment;
  }
}
