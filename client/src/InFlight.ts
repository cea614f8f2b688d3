import { type Envelope, MAX_IN_FLIGHT } from '@friends/core/sync/wire';
import type { Clock } from '@friends/core/time/clock';
import { SECOND } from '@friends/core/time/durations';
import type { Entry } from './Outbox';

const MERGE_MS = 5 * SECOND;
const OVERDUE_MS = 5 * SECOND;
/** Small enough to get through a weak signal before the socket is given up on. */
const MAX_CHARACTERS = 32_000;

/** Which of the waiting commands are on their way, and which may go next. */
export class InFlight {
  private sent = new WeakMap<Entry, { at: number; characters: number }>();
  /** Merge keys that were sent lately, with the way to cancel each one's timer. */
  private readonly resting = new Map<string, () => void>();

  constructor(
    private readonly clock: Clock,
    private readonly onDue: () => void,
  ) {}

  /** The next commands in order, which now count as sent. */
  take(waiting: readonly Entry[]): Envelope[] {
    const taken: Envelope[] = [];
    const flying = waiting.flatMap((entry) => this.sent.get(entry) ?? []);
    let total = flying.reduce((sum, { characters }) => sum + characters, 0);
    for (const entry of waiting) {
      if (flying.length + taken.length >= MAX_IN_FLIGHT || total >= MAX_CHARACTERS) break;
      const { id, name, input, at, mergeKey } = entry;
      if (this.sent.has(entry) || (mergeKey && this.resting.has(mergeKey))) continue;
      if (mergeKey) this.rest(mergeKey);
      const characters = JSON.stringify(input).length;
      total += characters;
      this.sent.set(entry, { at: this.clock.now(), characters });
      taken.push({ id, name, input, at });
    }
    return taken;
  }

  hasOverdue(waiting: readonly Entry[]): boolean {
    return waiting.some((entry) => (this.sent.get(entry)?.at ?? Infinity) < this.clock.now() - OVERDUE_MS);
  }

  /** Everything is sent again from the start, which keeps the order; the server skips what it has run. */
  forget(): void {
    this.sent = new WeakMap();
  }

  close(): void {
    for (const cancel of this.resting.values()) cancel();
  }

  private rest(mergeKey: string): void {
    const cancel = this.clock.after(MERGE_MS, () => {
      this.resting.delete(mergeKey);
      this.onDue();
    });
    this.resting.set(mergeKey, cancel);
  }
}
