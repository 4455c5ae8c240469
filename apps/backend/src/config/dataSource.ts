import 'reflect-metadata';
import pg from 'pg';
import { DataSource } from 'typeorm';
import { entities } from '../entities/index.js';
import { describeConnectionFailure } from '../errors/databaseErrors.js';
import { StartupError } from '../errors/startupError.js';
import { migrations } from '../migrations/index.js';
import { PostgresNamingStrategy } from './namingStrategy.js';

export const DEFAULT_POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;

/** Frees the row locks of an instance whose host vanished in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// By default pg turns a `date` into a Date at local midnight, and a `bigint` into a string.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

/** Returns a data source that is not yet initialised. */
export function buildDataSource(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): DataSource {
  return new DataSource({
    type: 'postgres',
    driver: pg,
    url: databaseUrl,
    applicationName: 'moonlap',
    poolSize,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: { keepAlive: true, idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS },
    installExtensions: false,
    namingStrategy: new PostgresNamingStrategy(),
    entities,
    migrations,
  });
}

/** Returns an initialised data source, or throws a `StartupError` that names the cause. */
export async function connectDatabase(databaseUrl: string, poolSize?: number): Promise<DataSource> {
  try {
    return await buildDataSource(databaseUrl, poolSize).initialize();
  } catch (error) {
    throw new StartupError(describeConnectionFailure(databaseUrl, error));
  }
}
