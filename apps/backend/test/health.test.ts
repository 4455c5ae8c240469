import { expect, it } from 'vitest';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

it('reports ok while the database answers', async () => {
  const response = await server.api.get('/health');
  expect(response.body).toEqual({ status: 'ok' });
});
