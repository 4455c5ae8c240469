import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { hashWithSecret } from '../src/services/hashing.js';
import { createSession } from '../src/services/session.service.js';
import { createChallenge, joinChallenge } from './support/challengeClient.js';
import { buildOneOfEach, TODAY } from './support/recordBuilders.js';
import { requestCode, signInWithCode } from './support/signIn.js';
import { registerPasskey } from './support/softwareAuthenticator.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const TABLES_WITHOUT_USER_DATA = ['migrations'];

async function createUserWithRowsInEveryTable() {
  const user = await server.createUser({ plan: 'premium' });
  const changes = buildOneOfEach();
  await user.api.put('/sync').send({ today: TODAY, changes }).expect(200, { results: [] });
  await joinChallenge(user, await createChallenge(user)).expect(200);
  const otherChallenge = await createChallenge(await server.createUser());
  await user.api.post(`/challenges/${otherChallenge.id}/report`).expect(204);
  await user.api.post('/feedback').send({ id: randomUUID(), message: 'A suggestion' }).expect(204);
  await registerPasskey(user);
  await user.api.post('/passkeys/options').expect(200);
  await requestCode(server, user.email);
  return user;
}

async function listUserDataTables() {
  const rows = await server.dataSource.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  return rows
    .map((row) => row.tablename)
    .filter((name) => !TABLES_WITHOUT_USER_DATA.includes(name));
}

/** Returns the tables in which any column holds the user's id or address, plain or hashed. */
async function listTablesThatMention({ id, email }) {
  const { hashSecret } = server.dependencies.config;
  const patterns = [id, email]
    .flatMap((key) => [key, hashWithSecret(hashSecret, key)])
    .map((key) => `%${key}%`);
  const tableNames = [];
  for (const tableName of await listUserDataTables()) {
    const rows = await server.dataSource.query(
      `SELECT FROM "${tableName}" AS stored WHERE stored::text LIKE ANY ($1)`,
      [patterns],
    );
    if (rows.length > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}

it("removes the user's rows from every table in the schema", async () => {
  const user = await createUserWithRowsInEveryTable();
  // A table added later fails here until the user above has a row in it.
  expect(await listTablesThatMention(user)).toEqual(await listUserDataTables());

  await user.api.delete('/account').expect(204);

  expect(await listTablesThatMention(user)).toEqual([]);
});

it("leaves another user's rows in every table", async () => {
  const otherUser = await createUserWithRowsInEveryTable();
  const user = await createUserWithRowsInEveryTable();

  await user.api.delete('/account').expect(204);

  expect(await listTablesThatMention(otherUser)).toEqual(await listUserDataTables());
});

it("ends the sessions on the user's other devices", async () => {
  const user = await server.createUser();
  const otherDevice = server.buildClient(await createSession(server.dependencies, user.id));

  await user.api.delete('/account').expect(204);

  expect((await otherDevice.get('/account')).status).toBe(401);
});

it('gives the address a new, free account at its next sign-in', async () => {
  const deletedUser = await server.createUser({ plan: 'premium' });
  await deletedUser.api.delete('/account').expect(204);

  const { user } = await signInWithCode(server, deletedUser.email);

  expect(user.id).not.toBe(deletedUser.id);
  expect(user.isPremium).toBe(false);
});
