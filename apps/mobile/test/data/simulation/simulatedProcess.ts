import type { AxiosAdapter } from 'axios';
import axios from 'axios';
import type { Clock } from '../../../src/services/clock/clock';
import type { TokenStorage } from '../../../src/services/tokenStorage/tokenStorage';
import { SessionManager } from '../../../src/session/sessionManager';
import { buildFakeCoreServices } from '../../fakes/core/buildFakeCoreServices';
import { buildFakeConnectivity } from '../../fakes/core/fakeConnectivity';
import { buildFakeKeyValueStorage } from '../../fakes/core/fakeKeyValueStorage';

/** What outlives a process. */
export interface DeviceHardware {
  clock: Clock;
  storedEntries: Map<string, string>;
  tokenStorage: TokenStorage;
  adapter: AxiosAdapter;
}

/** One run of the app. Once killed, it can neither write nor send. */
export class SimulatedProcess {
  readonly manager: SessionManager;
  isKilled = false;
  writeCountUntilKill = Infinity;
  /** The number of writes that will fail because the disk is full. */
  failingWriteCount = 0;

  constructor({ clock, storedEntries, tokenStorage, adapter }: DeviceHardware) {
    const keyValueStorage = buildFakeKeyValueStorage(storedEntries);
    keyValueStorage.setInterceptor(({ type }) => {
      if (type !== 'read') {
        this.beginWrite();
      }
      if (type === 'write' && this.failingWriteCount > 0) {
        this.failingWriteCount -= 1;
        throw new Error('The disk is full');
      }
    });
    const services = buildFakeCoreServices({
      clock,
      keyValueStorage,
      // The scheduler stays idle while offline, so the seed alone decides when a sync runs.
      connectivity: buildFakeConnectivity(false),
      tokenStorage: {
        readToken: tokenStorage.readToken,
        writeToken: async (token) => {
          this.beginWrite();
          await tokenStorage.writeToken(token);
        },
        deleteToken: async () => {
          this.beginWrite();
          await tokenStorage.deleteToken();
        },
      },
    });
    const httpClient = axios.create({
      adapter: async (request) => {
        this.assertAlive();
        return adapter(request);
      },
    });
    this.manager = new SessionManager({ ...services, httpClient });
  }

  async kill() {
    this.isKilled = true;
    await this.manager.dispose();
  }

  private beginWrite() {
    this.isKilled ||= this.writeCountUntilKill === 0;
    this.writeCountUntilKill -= 1;
    this.assertAlive();
  }

  private assertAlive() {
    if (this.isKilled) {
      throw new Error('The process was killed');
    }
  }
}
