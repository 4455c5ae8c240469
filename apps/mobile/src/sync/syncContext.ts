import type { ApiClient } from '@moonlap/api-client';
import type { Clock } from '../services/clock/clock';
import type { LocalDatabase } from '../store/localDatabase';

export interface SyncContext {
  api: ApiClient;
  database: LocalDatabase;
  clock: Clock;
}
