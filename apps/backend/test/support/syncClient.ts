import { buildChange, TODAY } from './recordBuilders.js';

/** Returns the results of one push. */
export async function pushBatch(user, changes, today = TODAY) {
  const response = await user.api.put('/sync').send({ today, changes }).expect(200);
  return response.body.results;
}

export function pushRecords(user, collection, records, today = TODAY) {
  const changes = records.map((record) => buildChange(collection, record));
  return pushBatch(user, changes, today);
}

export async function pullPage(user, cursor = 0) {
  const response = await user.api.get('/sync').query({ cursor }).expect(200);
  return response.body;
}

/** Returns the changes of every page after `cursor`. */
export async function pullAll(user, cursor = 0) {
  const page = await pullPage(user, cursor);
  const laterChanges = page.cursor < page.latestCursor ? await pullAll(user, page.cursor) : [];
  return [...page.changes, ...laterChanges];
}

/** Returns the records of one collection that are not deleted. */
export async function pullRecords(user, collection) {
  const changes = await pullAll(user);
  return changes
    .filter((change) => change.collection === collection && change.record)
    .map((change) => change.record);
}

export function getCodes(results) {
  return results.map((result) => result.code);
}
