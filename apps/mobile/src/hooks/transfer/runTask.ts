import type { Task } from '@moonlap/domain';

/** How long a task runs before the UI gets a turn. */
const TIME_SLICE_MS = 50;

export interface TaskOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Lets pending touches and renders run. Rejects if `signal` was aborted meanwhile. */
export async function yieldToUi(signal?: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new Error('The task was aborted');
  }
}

export async function runTask<Result>(
  task: Task<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<Result> {
  for (;;) {
    await yieldToUi(signal);
    const sliceEndMs = performance.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && performance.now() < sliceEndMs) {
      step = task.next();
    }
    if (step.done) {
      return step.value;
    }
    onProgress?.(step.value);
  }
}
