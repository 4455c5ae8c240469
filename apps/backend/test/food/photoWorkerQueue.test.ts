import { constants, getPriority } from 'node:os';
import { afterEach, expect, it, vi } from 'vitest';
import { buildLogger } from '../../src/config/logger.js';
import { ScannerBusyError } from '../../src/services/food/photo/photoErrors.js';
import { PhotoWorkerQueue } from '../../src/services/food/photo/photoWorkerQueue.js';

let queue;

function startQueue(options = {}) {
  const modulePath = new URL('./fakePhotoWorker.mjs', import.meta.url);
  queue = new PhotoWorkerQueue({ modulePath, execArgv: [], ...options });
}

function sendCommand(command, signal?) {
  return queue.classifyPhoto(Buffer.from(command), signal);
}

function blockWorker() {
  sendCommand('hang').catch(() => {});
}

afterEach(() => queue.close());

it('answers each of several photos with its own predictions', async () => {
  startQueue();

  const answers = await Promise.all(['first', 'second', 'third'].map((name) => sendCommand(name)));

  expect(answers.map(({ dishes }) => dishes[0].label)).toEqual(['first', 'second', 'third']);
});

it('runs the worker at a low scheduling priority', async () => {
  startQueue();

  const { pid } = await sendCommand('photo');

  expect(getPriority(pid)).toBeGreaterThanOrEqual(constants.priority.PRIORITY_BELOW_NORMAL);
});

it('refuses a photo when the queue is full', async () => {
  startQueue({ maxWaitingCount: 0 });
  blockWorker();

  await expect(sendCommand('photo')).rejects.toThrow(ScannerBusyError);
});

it('frees the slot of a waiting photo whose request is aborted', async () => {
  startQueue({ maxWaitingCount: 1 });
  const controller = new AbortController();
  const activeAnswer = sendCommand('active');
  const abortedAnswer = sendCommand('crash', controller.signal);

  controller.abort();
  const nextAnswer = sendCommand('next');

  await expect(abortedAnswer).rejects.toThrow('aborted');
  expect((await nextAnswer).pid).toBe((await activeAnswer).pid);
});

it('does not hand the answer for an aborted photo to the next one', async () => {
  startQueue();
  const controller = new AbortController();
  sendCommand('aborted', controller.signal).catch(() => {});

  controller.abort();

  expect((await sendCommand('next')).dishes[0].label).toBe('next');
});

it("reports a crash with an error that logs the worker's error output", async () => {
  startQueue();
  const write = vi.fn();

  buildLogger('error', { write }).error({
    error: await sendCommand('crash').catch((error) => error),
  });

  expect(write).toHaveBeenCalledWith(expect.stringContaining('The decoder failed'));
});

it('replaces a crashed worker for the photos that were waiting', async () => {
  startQueue();
  sendCommand('crash').catch(() => {});

  expect((await sendCommand('next')).dishes[0].label).toBe('next');
});

it('gives up on a worker that exceeds the timeout', async () => {
  startQueue({ timeoutMs: 1 });

  await expect(sendCommand('hang')).rejects.toThrow('exceeded 1 ms');
});

it('ends the worker process when it closes', async () => {
  startQueue();
  const { pid } = await sendCommand('photo');

  await queue.close();

  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});

it('refuses the photos that are pending when it closes', async () => {
  startQueue();
  const errorPromise = sendCommand('hang').catch((error) => error);

  await queue.close();

  expect(await errorPromise).toBeInstanceOf(ScannerBusyError);
});
