import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { buildDataSource } from '../src/config/dataSource.js';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@localhost:5432/moonlap';
const CONNECT_TIMEOUT_MS = 5000;
const UNDEFINED_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
function runServerStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) {
      throw error;
    }
    await runServerStatement(databaseUrl, `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`);
  }
}

/** Creates a database on DATABASE_URL's server, empty or copied from `templateUrl`. Returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `moonlap_temporary_${randomBytes(6).toString('hex')}`;
  const template = templateUrl ? getQuotedDatabaseName(templateUrl) : 'template0';
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  await runServerStatement(databaseUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getQuotedDatabaseName(databaseUrl);
  return runServerStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = await buildDataSource(databaseUrl).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}
