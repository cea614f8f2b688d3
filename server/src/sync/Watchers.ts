import { getOrCreate } from '@friends/core/collections';
import { type Thread, threadKey } from '@friends/core/sync/row';
import { WATCH_REPEAT_MS } from '@friends/core/sync/wire';
import type { Clock } from '@friends/core/time/clock';

/** A device that goes silent, as when it loses its signal, stops counting after this long. */
const LEASE_MS = 2 * WATCH_REPEAT_MS;

interface Lease {
  deviceId: string;
  thread: string;
  until: number;
}

/** Which devices have which thread on screen, on this process's sockets and on its peers'. */
export class Watchers {
  private readonly bySocket = new Map<string, Lease>();
  private readonly byThread = new Map<string, Set<Lease>>();

  constructor(private readonly clock: Clock) {}

  set(socketId: string, deviceId: string, thread: Thread | null): void {
    this.end(socketId);
    if (!thread) return;
    const lease = { deviceId, thread: threadKey(thread), until: this.clock.now() + LEASE_MS };
    this.bySocket.set(socketId, lease);
    getOrCreate(this.byThread, lease.thread, () => new Set()).add(lease);
  }

  /** The ids of the devices. */
  of(thread: Thread): string[] {
    const now = this.clock.now();
    const leases = [...(this.byThread.get(threadKey(thread)) ?? [])];
    return leases.filter(({ until }) => now < until).map(({ deviceId }) => deviceId);
  }

  /** Forgets the leases of a peer that stopped without a word. */
  prune(): void {
    for (const [socketId, { until }] of this.bySocket) if (until <= this.clock.now()) this.end(socketId);
  }

  private end(socketId: string): void {
    const lease = this.bySocket.get(socketId);
    if (!lease) return;
    this.bySocket.delete(socketId);
    const others = this.byThread.get(lease.thread);
    others?.delete(lease);
    if (others?.size === 0) this.byThread.delete(lease.thread);
  }
}
