import type { Currency } from '@friends/core/money/currency';
import type { Receipt } from '@friends/core/receipts/endpoints';
import type { Clock } from '@friends/core/time/clock';
import { MINUTE } from '@friends/core/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';
import { createThreads, type Threads } from '../createThreads';
import type { Unusable } from '../files/prepare/Prepared';
import { keepSharpLoaded } from '../files/prepare/PreparePool';
import { ApiFailure } from '../http/ApiFailure';

export interface ScanTask {
  photo: Uint8Array;
  expectedCurrency: Currency;
  now: number;
  /** In memory shared with the main thread, which sets it to 1 to end the work. */
  stopFlag: Uint8Array;
}

export type ScanOutcome = Receipt | { refusal: Unusable['reason'] };

export const TIME_LIMIT_MS = MINUTE;

/**
 * Reads one receipt at a time, in a thread that starts with the first. That thread is only ever asked to
 * stop: ending it while onnxruntime is at work aborts the whole process.
 */
export class Scanner {
  private readonly thread: Threads<ScanTask, ScanOutcome>;
  private readonly inTurn = pLimit(1);
  private readonly stopFlag = new Uint8Array(new SharedArrayBuffer(1));
  private isClosed = false;

  constructor(
    private readonly clock: Clock,
    log: Pick<FastifyBaseLogger, 'error'>,
  ) {
    // Or onnxruntime reports to its maker. Native code does not see what a thread sets.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    const file = new URL('worker.ts', import.meta.url);
    this.thread = createThreads(file, 'scan', log, { maxThreads: 1, idleTimeout: 30 * MINUTE });
  }

  /** The photo is loaded only when its turn has come, so that a queue takes no memory. */
  scan(loadPhoto: () => Promise<Uint8Array>, expectedCurrency: Currency): Promise<ScanOutcome> {
    const { clock, stopFlag } = this;
    return this.inTurn(async () => {
      const [photo] = await Promise.all([loadPhoto(), keepSharpLoaded()]);
      if (this.isClosed) throw new ApiFailure('unavailable');
      Atomics.store(stopFlag, 0, 0);
      const cancelLimit = clock.after(TIME_LIMIT_MS, () => Atomics.store(stopFlag, 0, 1));
      return this.thread.run({ photo, expectedCurrency, now: clock.now(), stopFlag }).finally(cancelLimit);
    });
  }

  close(): Promise<void> {
    this.isClosed = true;
    Atomics.store(this.stopFlag, 0, 1);
    return this.inTurn(this.thread.close);
  }
}
