import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { FeedbackEntity } from '../src/entities/feedback.entity.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const MESSAGE = 'Читать 📚 <b>please</b> add =1+1';

function sendFeedback(user, fields = {}) {
  return user.api.post('/feedback').send({ id: randomUUID(), message: MESSAGE, ...fields });
}

async function findMessages(user) {
  const rows = await server.dataSource.manager.findBy(FeedbackEntity, { userId: user.id });
  return rows.map(({ message }) => message);
}

it('mails the message to the operator as plain text, with the user as Reply-To', async () => {
  const user = await server.createUser();

  await sendFeedback(user).expect(204);

  expect(server.mails).toMatchObject([
    {
      to: 'operator@moonlap.test',
      replyTo: user.email,
      text: expect.stringContaining(MESSAGE),
      html: '',
    },
  ]);
});

it('stores and mails concurrent retries once', async () => {
  const user = await server.createUser();
  const id = randomUUID();

  await Promise.all(Array.from({ length: 5 }, () => sendFeedback(user, { id }).expect(204)));

  expect(await findMessages(user)).toEqual([MESSAGE]);
  expect(server.mails).toHaveLength(1);
});

it('keeps the messages of two users who chose the same id', async () => {
  const [firstUser, secondUser] = [await server.createUser(), await server.createUser()];
  const id = randomUUID();

  await sendFeedback(firstUser, { id });
  await sendFeedback(secondUser, { id, message: 'Another message' });

  expect(await findMessages(firstUser)).toEqual([MESSAGE]);
  expect(await findMessages(secondUser)).toEqual(['Another message']);
});

it('only stores the message when no operator address is configured', async () => {
  await server.restartApp({ config: { operatorEmail: null } });
  const user = await server.createUser();

  await sendFeedback(user).expect(204);

  expect(await findMessages(user)).toEqual([MESSAGE]);
  expect(server.mails).toEqual([]);
});

it('stores the message when the SMTP server refuses it', async () => {
  const user = await server.createUser();
  server.isSmtpRefusing = true;

  await sendFeedback(user).expect(204);

  expect(await findMessages(user)).toEqual([MESSAGE]);
});

it.each([
  { graphemeCount: 9, expectedStatus: 400 },
  { graphemeCount: 10, expectedStatus: 204 },
  { graphemeCount: 2000, expectedStatus: 204 },
  { graphemeCount: 2001, expectedStatus: 400 },
])(
  'answers $expectedStatus to $graphemeCount graphemes',
  async ({ graphemeCount, expectedStatus }) => {
    const message = '👍🏽'.repeat(graphemeCount);

    const response = await sendFeedback(await server.createUser(), { message });

    expect(response.status).toBe(expectedStatus);
  },
);
