import { createApiClient } from '@moonlap/api-client';
import { SYNC_NOTICES } from '../../../src/store/syncNotices';
import { buildFakeTokenStorage } from '../../fakes/core/fakeTokenStorage';
import type { Backend } from '../../support/startBackend';
import type { EditLedger, LoggedEdit } from './editLedger';
import { generateRandomEdit } from './randomEdits';
import type { SeededRandom } from './seededRandom';
import { SimulatedProcess, type DeviceHardware } from './simulatedProcess';
import type { UnreliableNetwork } from './unreliableNetwork';

const EDIT_DURING_REQUEST_PERCENTAGE = 15;

export interface SimulationContext {
  backend: Backend;
  email: string;
  random: SeededRandom;
  network: UnreliableNetwork;
  ledger: EditLedger;
  /** True time. It moves only between steps. */
  timeMs: number;
}

/** One phone and its user. */
export class SimulatedDevice {
  process: SimulatedProcess;
  private readonly hardware: DeviceHardware;
  private unconfirmedEdits: LoggedEdit[] = [];

  constructor(
    private readonly context: SimulationContext,
    private readonly index: number,
    clockOffsetMs: number,
  ) {
    const { network, random } = context;
    this.hardware = {
      clock: { getNow: () => new Date(context.timeMs + clockOffsetMs) },
      storedEntries: new Map(),
      tokenStorage: buildFakeTokenStorage(),
      adapter: async (request) => {
        const mayEdit = !network.isReliable && request.url === '/sync';
        if (mayEdit && random.getBoolean(EDIT_DURING_REQUEST_PERCENTAGE)) {
          await this.makeEdit();
        }
        return network.sendRequest(request);
      },
    };
    this.process = new SimulatedProcess(this.hardware);
  }

  get account() {
    return this.process.manager.state.getState().account;
  }

  async relaunch() {
    await this.process.kill();
    this.unconfirmedEdits = [];
    this.process = new SimulatedProcess(this.hardware);
    await this.process.manager.getReadyAccount();
  }

  async signInIfNeeded() {
    const { manager } = this.process;
    await manager.getReadyAccount();
    if (manager.state.getState().session.status === 'signedOut') {
      const session = await this.context.backend.signIn(this.context.email);
      // An injected storage failure leaves the device signed out.
      await manager.startSession(session).catch(() => undefined);
    }
    if (manager.state.getState().session.status !== 'ready') {
      await manager.retry();
    }
  }

  async makeEdit() {
    const account = await this.process.manager.getReadyAccount();
    if (!account) {
      return;
    }
    const { records, database } = account;
    const now = this.hardware.clock.getNow();
    const { collection, id, record } = generateRandomEdit(this.context.random, records, now);
    const previousEntry = database.entries.getEntry(collection, id);
    if (record) {
      records.saveRecord(collection, record);
    } else {
      records.deleteRecord(collection, id);
    }
    const isChanged = database.entries.getEntry(collection, id) !== previousEntry;
    // Loading may move the stamp of an edit to an old partition.
    await records.loadHistory();
    const entry = database.entries.getEntry(collection, id);
    if (isChanged && entry) {
      const previousUpdatedAt = previousEntry?.updatedAt;
      const edit = { deviceIndex: this.index, entry, previousUpdatedAt, isStored: false };
      this.context.ledger.edits.push(edit);
      this.unconfirmedEdits.push(edit);
    }
  }

  /** Marks the edits so far as stored, if the store confirms that they are. */
  async confirmEdits() {
    const isFlushed = await this.account?.records.flushWrites().then(
      () => true,
      () => false,
    );
    if (isFlushed) {
      this.unconfirmedEdits.splice(0).forEach((edit) => (edit.isStored = true));
    }
  }

  async sync() {
    return (await this.account?.sync.syncNow()) ?? false;
  }

  readNotices() {
    if (this.account && !this.process.isKilled) {
      this.context.ledger.addNotices(
        this.index,
        this.account.database.values.getValue(SYNC_NOTICES),
      );
    }
  }

  async signOut() {
    this.readNotices();
    const result = await this.process.manager.signOut();
    if (result.status === 'unsentChanges') {
      await this.process.manager.signOut({ keepUnsentChanges: true });
    }
  }

  async revokeToken() {
    const token = await this.hardware.tokenStorage.readToken();
    if (token) {
      const api = createApiClient(this.context.backend.httpClient, { token });
      // The token may be revoked already.
      await api.revokeSession().catch(() => undefined);
    }
  }
}
