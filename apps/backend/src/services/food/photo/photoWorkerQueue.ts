import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { extname } from 'node:path';
import { LoggableError } from '../../../errors/loggableError.js';
import type { PhobuildPredictions } from './photoClassifier.js';
import { ScannerBusyError } from './photoErrors.js';

export interface PhotoWorkerOptions {
  modulePath?: URL;
  /** Node's options for the worker. Defaults to those of this process. */
  execArgv?: string[];
  /** Photos that may wait behind the one being classified. */
  maxWaitingCount?: number;
  /** A worker that takes longer over one photo is killed. */
  timeoutMs?: number;
}

interface Job {
  photo: Buffer;
  resolve: (predictions: PhobuildPredictions) => void;
  reject: (reason: unknown) => void;
}

const MAX_ERROR_OUTPUT_LENGTH = 2000;
const DEFAULT_OPTIONS = {
  modulePath: new URL(`./photoWorker${extname(import.meta.url)}`, import.meta.url),
  maxWaitingCount: 12,
  timeoutMs: 60_000,
};

/**
 * Classifies photos one at a time in a child process, which starts on first use and again after
 * a crash. Unlike a thread, a process has its own scheduling priority and libuv thread pool, and
 * a fault in a native decoder cannot end the server.
 */
export class PhotoWorkerQueue {
  private readonly options: PhotoWorkerOptions & typeof DEFAULT_OPTIONS;
  private waitingJobs: Job[] = [];
  private activeJob?: Job;
  private worker?: ChildProcess;
  private timeout?: NodeJS.Timeout;
  private isClosed = false;

  constructor(options: PhotoWorkerOptions = {}) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
  }

  /** Aborting `signal` rejects at once, and frees the photo's slot if it is still waiting. */
  async classifyPhoto(photo: Buffer, signal?: AbortSignal): Promise<PhobuildPredictions> {
    signal?.throwIfAborted();
    if (this.isClosed) throw new ScannerBusyError('The photo queue is closed');
    if (this.activeJob && this.waitingJobs.length >= this.options.maxWaitingCount) {
      throw new ScannerBusyError(`The photo queue is full at ${this.waitingJobs.length} photos`);
    }
    return new Promise((resolve, reject) => {
      const job = { photo, resolve, reject };
      signal?.addEventListener('abort', () => {
        this.waitingJobs = this.waitingJobs.filter((waitingJob) => waitingJob !== job);
        reject(signal.reason);
      });
      this.waitingJobs.push(job);
      this.startNextJob();
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    const error = new ScannerBusyError('The photo queue is closed');
    for (const job of [this.activeJob, ...this.waitingJobs.splice(0)]) job?.reject(error);
    const { worker } = this;
    if (worker?.kill('SIGKILL')) await once(worker, 'close');
  }

  private startNextJob(): void {
    if (this.activeJob) return;
    this.activeJob = this.waitingJobs.shift();
    if (!this.activeJob) return;
    const worker = (this.worker ??= this.startWorker());
    const { timeoutMs } = this.options;
    this.timeout = setTimeout(() => {
      this.discardWorker(worker, new LoggableError(`The photo worker exceeded ${timeoutMs} ms`));
    }, timeoutMs);
    worker.send(this.activeJob.photo);
  }

  private finishActiveJob(): void {
    clearTimeout(this.timeout);
    this.activeJob = undefined;
    this.startNextJob();
  }

  private startWorker(): ChildProcess {
    const { modulePath, execArgv } = this.options;
    const worker = fork(modulePath, {
      execArgv,
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    // LiteRT prints diagnostics that do not belong in the log, unless they explain a crash.
    let errorOutput = '';
    worker.stderr?.setEncoding('utf8').on('data', (text: string) => {
      errorOutput = (errorOutput + text).slice(-MAX_ERROR_OUTPUT_LENGTH);
    });
    worker.on('message', (predictions: PhobuildPredictions) => {
      if (worker !== this.worker) return;
      this.activeJob?.resolve(predictions);
      this.finishActiveJob();
    });
    worker.on('error', (error) => this.discardWorker(worker, error));
    worker.on('close', (code, signal) => {
      const message = `The photo worker exited with ${signal ?? code}: ${errorOutput}`;
      this.discardWorker(worker, new LoggableError(message));
    });
    if (worker.pid) setPriority(worker.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    return worker;
  }

  private discardWorker(worker: ChildProcess, reason: Error): void {
    if (worker !== this.worker) return;
    this.worker = undefined;
    worker.kill('SIGKILL');
    this.activeJob?.reject(reason);
    this.finishActiveJob();
  }
}
