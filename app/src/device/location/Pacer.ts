import type { TimedFix } from '@friends/core/nearby/fixes';
import { metresBetween } from '@friends/core/places/geo';
import type { Clock } from '@friends/core/time/clock';
import { MINUTE } from '@friends/core/time/durations';

const MOVED_METRES = 25;
const STILL_HERE_MS = 10 * MINUTE;

const addsTo = (sent: TimedFix, fix: TimedFix): boolean =>
  metresBetween(sent, fix) >= MOVED_METRES ||
  sent.accuracy - fix.accuracy >= MOVED_METRES ||
  fix.at - sent.at >= STILL_HERE_MS;

/** Spares the radio: sends only points that say something new, at most one in each gap, and always the last. */
export class Pacer {
  private sent: TimedFix | undefined;
  private nextAt = 0;
  private cancelWaiting: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly gapMs: number,
    /** Resolves with whether it arrived. */
    private readonly send: (fix: TimedFix) => Promise<boolean>,
  ) {}

  async offer(fix: TimedFix): Promise<void> {
    this.stop();
    if (this.sent && !addsTo(this.sent, fix)) return;
    const wait = this.nextAt - this.clock.now();
    if (wait > 0) {
      this.cancelWaiting = this.clock.after(wait, () => void this.offer(fix));
      return;
    }
    this.nextAt = this.clock.now() + this.gapMs;
    if (await this.send(fix)) this.sent = fix;
  }

  stop(): void {
    this.cancelWaiting?.();
  }
}
