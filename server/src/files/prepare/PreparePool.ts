import { MINUTE, SECOND } from '@friends/core/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import type { Piscina } from 'piscina';
import { errorCode } from '../../errorCode';
import type { Outcome, Task } from './Prepared';

const TIME_LIMIT_MS = 10 * MINUTE;

async function startThreads(maxThreads: number, log: FastifyBaseLogger): Promise<Piscina<Task, Outcome>> {
  // sharp must be loaded here too, or its libraries are unloaded under it when a thread ends.
  const [piscina] = await Promise.all([import('piscina'), import('sharp')]);
  // `--import tsx` does not reach threads on Node 20.
  const tsx = import.meta.resolve('tsx/esm/api');
  const readTypeScript = `import { register } from ${JSON.stringify(tsx)}; register();`;
  const threads = new piscina.Piscina<Task, Outcome>({
    filename: new URL('prepareFile.ts', import.meta.url).href,
    name: 'prepareFile',
    execArgv: ['--import', `data:text/javascript,${encodeURIComponent(readTypeScript)}`],
    minThreads: 0,
    maxThreads,
    idleTimeout: 5 * MINUTE,
    closeTimeout: 5 * SECOND,
  });
  return threads.on('error', (err) => log.error({ err }, 'A thread that prepares files failed'));
}

/** Prepares files away from the thread that serves chat. Its threads start with the first file. */
export class PreparePool {
  private threads: Promise<Piscina<Task, Outcome>> | undefined;
  private isClosed = false;

  constructor(
    private readonly size: number,
    private readonly log: FastifyBaseLogger,
  ) {}

  async run(task: Task): Promise<Outcome> {
    const threads = await (this.threads ??= startThreads(this.size, this.log));
    if (this.isClosed) throw new Error('The server is stopping');
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    try {
      return await threads.run(task, { signal });
    } catch (error) {
      if (signal.aborted || errorCode(error) === 'ERR_WORKER_OUT_OF_MEMORY') return { refusal: 'too_large' };
      throw error;
    }
  }

  /** Waits a little for what is under way. The rest is done again after the next start. */
  async close(): Promise<void> {
    this.isClosed = true;
    await (await this.threads)?.close({ force: true });
  }
}
