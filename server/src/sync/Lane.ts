import { isTransient } from '../database/errors';
import { type Commit, commitBatch } from './commitBatch';
import type { Engine } from './Engine';
import type { Order } from './order';

const MAX_BATCH = 2000;

interface Submission {
  orders: Order[];
  /** With the commit that holds its last order. */
  resolve(commit: Commit): void;
  reject(error: unknown): void;
}

/** Commits in batches, with no timer: each takes whatever queued during the one before. */
export class Lane {
  private readonly queue: Submission[] = [];
  private draining: Promise<void> | undefined;

  constructor(
    private readonly engine: Engine,
    private readonly onCommit: (commit: Commit) => void,
  ) {}

  async idle(): Promise<void> {
    await this.draining;
  }

  submit(orders: Order[]): Promise<Commit> {
    return new Promise((resolve, reject) => {
      this.queue.push({ orders, resolve, reject });
      this.draining ??= this.drain();
    });
  }

  private async drain(): Promise<void> {
    while (this.queue.length > 0) {
      let size = 0;
      const overflow = this.queue.findIndex(({ orders }) => (size += orders.length) > MAX_BATCH);
      const batch = this.queue.splice(0, overflow > 0 ? overflow : Infinity);
      try {
        await this.commitTogether(batch);
      } catch (err) {
        this.engine.log.warn({ err }, 'A batch was not committed');
        // What queued behind it fails too, or it would overtake the same device's earlier commands.
        for (const submission of [...batch, ...this.queue.splice(0)]) submission.reject(err);
      }
    }
    this.draining = undefined;
  }

  private async commitTogether(batch: Submission[]): Promise<void> {
    const commits = await this.commitOrSplit(batch.flatMap(({ orders }) => orders));
    let count = 0;
    for (const submission of batch) {
      const commit = commits[(count += submission.orders.length) - 1];
      if (commit) submission.resolve(commit);
    }
  }

  /** Returns each order's commit. If the database rejects the data, halving finds the order to refuse. */
  private async commitOrSplit(orders: Order[]): Promise<Commit[]> {
    let commit: Commit;
    try {
      commit = await commitBatch(this.engine, orders);
    } catch (err) {
      if (isTransient(err)) throw err;
      const half = Math.floor(orders.length / 2);
      if (half > 0)
        return [
          ...(await this.commitOrSplit(orders.slice(0, half))),
          ...(await this.commitOrSplit(orders.slice(half))),
        ];
      this.engine.log.error({ err }, 'A command could not be stored');
      commit = await commitBatch(
        this.engine,
        orders.map((order) => ({ ...order, work: 'failed' })),
      );
    }
    this.onCommit(commit);
    return orders.map(() => commit);
  }
}
