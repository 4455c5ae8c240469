import { readFile } from 'node:fs/promises';
import { beforeAll, expect, it } from 'vitest';
import expected from './fixtures/database-1.0.json' with { type: 'json' };
import { listChallenges } from './support/challengeClient.js';
import { pullAll } from './support/syncClient.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

beforeAll(async () => {
  const dump = await readFile(new URL('./fixtures/database-1.0.sql', import.meta.url), 'utf8');
  await server.dataSource.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  await server.dataSource.query(dump);
  await server.dataSource.runMigrations();
});

function getStoredUser() {
  return { api: server.buildClient(expected.token) };
}

it("migrates a version 1.0 database to the entities' schema", async () => {
  const { upQueries } = await server.dataSource.driver.createSchemaBuilder().log();

  expect(upQueries).toEqual([]);
});

it('keeps its session and subscription', async () => {
  const response = await getStoredUser().api.get('/account');

  expect(response.body).toMatchObject(expected.account);
});

it('keeps its records and tombstones', async () => {
  expect(await pullAll(getStoredUser())).toMatchObject(expected.changes);
});

it('keeps its challenges and participants', async () => {
  const { joined } = await listChallenges(getStoredUser());

  expect(joined).toMatchObject(expected.joinedChallenges);
});
