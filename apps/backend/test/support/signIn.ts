import { randomUUID } from 'node:crypto';

export function generateEmail() {
  return `${randomUUID()}@moonlap.test`;
}

/** Requests a code for `email`, and reads it from the mail that arrives. */
export async function requestCode(server, email) {
  await server.api.post('/auth/code').send({ email }).expect(204);
  return server.mails.at(-1).subject.match(/\d{6}/)[0];
}

export function verifyCode(server, email, code) {
  return server.api.post('/auth/verify').send({ email, code });
}

export async function signInWithCode(server, email) {
  const response = await verifyCode(server, email, await requestCode(server, email)).expect(200);
  return { ...response.body, api: server.buildClient(response.body.token) };
}
