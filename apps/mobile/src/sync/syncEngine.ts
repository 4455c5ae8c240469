import { ApiError, hasErrorCode } from '@moonlap/api-client';
import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../store/emitter';
import { SYNC_PROGRESS } from '../store/syncProgress';
import { pullChanges } from './pull';
import { pushPendingChanges } from './push';
import type { SyncContext } from './syncContext';
import { classifySyncError, type SyncFailure } from './syncFailure';

export interface SyncEngineState {
  isSyncing: boolean;
  failure: SyncFailure | null;
  /** The completed fraction of the current pull, from 0 to 1. */
  pullProgress: number;
}

/** Sends a feature's own queue. An `ApiError` from it does not fail the sync. */
export type SyncTask = () => Promise<void>;

/** Runs sync cycles, one at a time: push, pull, then the registered tasks. */
export class SyncEngine {
  readonly state = createStore<SyncEngineState>(() => ({
    isSyncing: false,
    failure: null,
    pullProgress: 0,
  }));
  /** Emits after each cycle: its error, or null on success. */
  readonly cycleEnds = createEmitter<unknown>();
  private readonly tasks = new Set<SyncTask>();
  private activeCycle: Promise<boolean> | null = null;
  private queuedCycle: Promise<boolean> | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly sessionSignal: AbortSignal,
    private readonly reportError: (error: unknown) => void,
  ) {}

  /** Runs a cycle that starts after this call. Resolves to whether it succeeded; never rejects. */
  syncNow(): Promise<boolean> {
    if (this.sessionSignal.aborted) {
      return Promise.resolve(false);
    }
    if (!this.activeCycle) {
      // The cycle starts in a microtask, so that its listeners already find it active.
      this.activeCycle = Promise.resolve().then(() => this.runCycle());
      return this.activeCycle;
    }
    this.queuedCycle ??= this.activeCycle.then(() => {
      this.queuedCycle = null;
      return this.activeCycle ?? this.syncNow();
    });
    return this.queuedCycle;
  }

  /** Runs `task` in every cycle. Returns the function that removes it. */
  registerTask(task: SyncTask): () => void {
    this.tasks.add(task);
    return () => void this.tasks.delete(task);
  }

  private async runCycle(): Promise<boolean> {
    this.state.setState({ isSyncing: true });
    const error = await this.exchangeChanges().then(
      () => null,
      (cause: unknown) => cause,
    );
    const failure = error === null ? null : classifySyncError(error);
    if (failure === 'unexpected') {
      this.reportError(error);
    }
    this.activeCycle = null;
    this.state.setState({ isSyncing: false, failure });
    this.cycleEnds.emit(error);
    return error === null;
  }

  private async exchangeChanges(): Promise<void> {
    const { database, clock } = this.context;
    // Pending entries are stored in their partitions, and a pull must not overwrite an unread one.
    await database.loadHistory();
    try {
      await pushPendingChanges(this.context);
    } catch (error) {
      // These two concern the pushed body only, so other devices' changes can still arrive.
      if (hasErrorCode(error, 'clock_mismatch') || hasErrorCode(error, 'internal_error')) {
        await this.pullAndRunTasks();
      }
      throw error;
    }
    await this.pullAndRunTasks();
    const lastSyncedAt = clock.getNow().toISOString();
    database.values.setValue(SYNC_PROGRESS, (progress) => ({ ...progress, lastSyncedAt }));
  }

  private async pullAndRunTasks(): Promise<void> {
    await pullChanges(this.context, (pullProgress) => this.state.setState({ pullProgress }));
    for (const task of [...this.tasks]) {
      await task().catch((error: unknown) => {
        if (!(error instanceof ApiError)) {
          this.reportError(error);
        }
      });
    }
  }
}
