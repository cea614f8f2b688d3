import { digestOf } from '@friends/core/sync/digest';
import type { SpaceId } from '@friends/core/sync/space';
import type { Cursor, Frame, Heartbeat, Outcome, Pulled, PulledSpace } from '@friends/core/sync/wire';
import { batch, type Signal, signal } from '@preact/signals-core';
import type { Optimistic } from './Optimistic';
import type { Entry, Outbox } from './Outbox';
import type { DeviceStore, StoreTransaction } from './ports';
import type { Replica } from './Replica';
import { isSameCursor, type StoredReplica } from './StoredReplica';

interface IntakeParts {
  replica: Replica;
  stored: StoredReplica;
  store: DeviceStore;
  outbox: Outbox;
  optimistic: Optimistic;
  /** Undefined until the first pull. */
  toolsOff: Signal<readonly string[] | undefined>;
}

/** Takes in what the server says. Rows, cursors and outcomes change together, on screen and on disk. */
export class Intake {
  readonly accessLosses = signal(0);
  /** Spaces in which the disk missed a change. The next pull fetches them afresh. */
  private readonly behindOnDisk = new Set<SpaceId>();
  private missedAWrite = false;

  constructor(private readonly parts: IntakeParts) {}

  cursorsToPullFrom(): Cursor[] {
    return this.parts.replica.cursors().filter(({ space }) => !this.behindOnDisk.has(space));
  }

  /** Whether a heartbeat shows that a pull is needed. It may be older than the frames already taken. */
  isBehind({ digest, cursors, toolsOff }: Heartbeat): boolean {
    const { replica } = this.parts;
    if (this.missedAWrite || this.behindOnDisk.size > 0) return true;
    const own = digestOf(replica.cursors());
    if (own.access !== digest.access || toolsOff.join() !== this.parts.toolsOff.peek()?.join()) return true;
    return own.changes < digest.changes || cursors.some(({ space, seq }) => replica.head(space) < seq);
  }

  /** Returns false, and takes nothing, if the frame does not join on to what is held. */
  takeFrame({ changes, outcomes }: Frame): boolean {
    const spaces: PulledSpace[] = [];
    for (const { space, from, to, rows } of changes) {
      const held = this.parts.replica.cursor(space);
      if (!held) return false;
      // A change that is already held adds nothing, but the disk must have it before its outcome is stored.
      if (held.seq >= to.seq) spaces.push({ cursor: held, reset: false, rows: [], edges: [] });
      else if (isSameCursor(held, { ...held, ...from }))
        spaces.push({ cursor: { ...held, ...to }, reset: false, rows, edges: [] });
      else return false;
    }
    const { outbox, optimistic } = this.parts;
    const arrived = spaces.flatMap(({ rows }) => rows);
    batch(() => {
      this.take(spaces, outcomes);
      optimistic.advance(outbox.waiting.peek(), arrived);
    });
    return true;
  }

  takePull({ spaces, outcomes, toolsOff }: Pulled, fromOtherTabs: readonly Entry[]): void {
    const { replica, stored, outbox, optimistic } = this.parts;
    const readable = new Set(spaces.map(({ cursor }) => cursor.space));
    const continued = new Set(spaces.filter(({ reset }) => !reset).map(({ cursor }) => cursor.space));
    for (const space of this.behindOnDisk) if (!continued.has(space)) this.behindOnDisk.delete(space);
    this.missedAWrite = false;

    const changed = spaces.filter(
      ({ cursor, reset }) => reset || !isSameCursor(cursor, replica.cursor(cursor.space)),
    );
    const floors = new Map(spaces.map(({ cursor }) => [cursor.space, cursor.floor]));
    batch(() => {
      if (replica.cursors().some(({ space, floor }) => (floors.get(space) ?? Infinity) > floor))
        this.accessLosses.value++;
      if (toolsOff.join() !== this.parts.toolsOff.peek()?.join()) this.parts.toolsOff.value = toolsOff;
      for (const { space } of replica.cursors()) if (!readable.has(space)) replica.drop(space);
      outbox.adopt(fromOtherTabs);
      this.take(changed, outcomes, (tx) => stored.writeStanding(tx, readable, toolsOff));
      optimistic.replay(outbox.waiting.peek());
    });
  }

  private take(
    spaces: readonly PulledSpace[],
    outcomes: readonly Outcome[],
    alsoWrite?: (tx: StoreTransaction) => Promise<void>,
  ): void {
    const { replica, stored, store, outbox } = this.parts;
    const updates = spaces.map((space) => ({ ...space, previous: replica.cursor(space.cursor.space) }));
    for (const space of spaces) replica.apply(space);
    const writeOutcomes = outbox.settle(outcomes);

    void store
      .transact(async (tx) => {
        await alsoWrite?.(tx);
        const isStored = await stored.write(tx, updates);
        if (isStored) await writeOutcomes(tx);
        return isStored;
      })
      .catch(() => false)
      .then((isStored) => {
        this.missedAWrite ||= !isStored;
        if (!isStored) for (const { cursor } of spaces) this.behindOnDisk.add(cursor.space);
      });
  }
}
