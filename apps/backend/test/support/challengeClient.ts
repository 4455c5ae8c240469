import { randomUUID } from 'node:crypto';
import { TODAY } from './recordBuilders.js';

export function buildChallengeRequest(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Cold shower',
    icon: '🚿',
    days: 7,
    shared: true,
    ...overrides,
  };
}

export async function createChallenge(user, overrides = {}) {
  const request = buildChallengeRequest(overrides);
  const response = await user.api.post('/challenges').send(request).expect(200);
  return response.body;
}

export async function listChallenges(user, query = {}) {
  const response = await user.api.get('/challenges').query(query).expect(200);
  return response.body;
}

/** Returns the challenge as the user's search for its title lists it, or undefined. */
export async function findChallenge(user, { id, title }) {
  const { challenges } = await listChallenges(user, { search: title });
  return challenges.find((challenge) => challenge.id === id);
}

/** Returns the whole response. */
export function joinChallenge(user, challenge, today = TODAY) {
  return user.api.post(`/challenges/${challenge.id}/join`).send({ today });
}
