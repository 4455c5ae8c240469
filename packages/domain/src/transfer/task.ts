/**
 * Long work, divided into short steps. Each step yields the completed fraction, from 0 to 1, so
 * that the caller can let the UI run between two steps.
 */
export type Task<Result> = Generator<number, Result, void>;

/** The number of rows or records that one step handles. */
export const STEP_SIZE = 250;

export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task` as the part of a larger task that spans the fractions from `start` to `end`. */
export function* runSubtask<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** `items.map(mapItem)` in steps of `STEP_SIZE` items. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += 1) {
    if (index % STEP_SIZE === 0) {
      yield index / items.length;
    }
    results.push(mapItem(items[index]!, index));
  }
  return results;
}

/** Runs one subtask for each item, each with an equal share of the progress. */
export function* mapSubtasks<Item, Result>(
  items: readonly Item[],
  startSubtask: (item: Item, index: number) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const start = index / items.length;
    yield start;
    results.push(yield* runSubtask(startSubtask(item, index), start, start + 1 / items.length));
  }
  return results;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
