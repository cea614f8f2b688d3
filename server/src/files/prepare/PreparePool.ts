import { MINUTE } from '@friends/core/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import { createThreads, type Threads } from '../../createThreads';
import { errorCode } from '../../errorCode';
import type { Outcome, Task } from './Prepared';

const TIME_LIMIT_MS = 10 * MINUTE;

/** Call it before a thread loads sharp, or its libraries are unloaded under it when that thread ends. */
export const keepSharpLoaded = (): Promise<unknown> => import('sharp');

/** Prepares files in threads, each within a limit of time and memory. */
export class PreparePool {
  private readonly threads: Threads<Task, Outcome>;

  constructor(maxThreads: number, log: FastifyBaseLogger) {
    const file = new URL('prepareFile.ts', import.meta.url);
    this.threads = createThreads(file, 'prepareFile', log, { maxThreads, idleTimeout: 5 * MINUTE });
  }

  async run(task: Task): Promise<Outcome> {
    await keepSharpLoaded();
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    try {
      return await this.threads.run(task, signal);
    } catch (error) {
      if (signal.aborted || errorCode(error) === 'ERR_WORKER_OUT_OF_MEMORY') return { refusal: 'too_large' };
      throw error;
    }
  }

  /** What is cut short is done again after the next start. */
  close(): Promise<void> {
    return this.threads.close();
  }
}
