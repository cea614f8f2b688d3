import type { PersonId } from '@friends/core/ids';
import type { Refusal } from '@friends/core/refusal';
import { runCommand } from '@friends/core/sync/command';
import { Layer } from '@friends/core/sync/layer';
import { type Model, readWork } from '@friends/core/sync/model';
import type { SpaceId } from '@friends/core/sync/space';
import type { Envelope } from '@friends/core/sync/wire';
import type { Replica } from './Replica';

/** The confirmed rows with the writes of pending commands on top. */
export class Optimistic {
  readonly layer: Layer;

  constructor(
    private readonly replica: Replica,
    private readonly model: Model,
    private readonly actor: PersonId,
  ) {
    this.layer = new Layer(replica);
  }

  spaces(): SpaceId[] {
    return [...new Set([...this.replica.spaces.keys(), ...this.layer.written().map((row) => row.space)])];
  }

  add(envelope: Envelope): Refusal | undefined {
    const work = readWork(this.model, envelope, 'device');
    if (typeof work === 'string') return work;

    const { id, at } = envelope;
    const tx = runCommand(work.command, work.input, this.layer, {
      commandId: id,
      actor: this.actor,
      at,
      now: at,
    });
    if (tx.refusal) return tx.refusal;
    for (const row of tx.written()) {
      this.layer.put({ ...row, pending: this.replica.row(row) ? 'changed' : 'new' });
      this.replica.changes.announce(row.kind, row.space);
    }
    return undefined;
  }

  /** Starts again from the confirmed rows. A command that fails now shows nothing; the server decides on it. */
  replay(pending: readonly Envelope[]): void {
    for (const row of this.layer.written()) this.replica.changes.announce(row.kind, row.space);
    this.layer.clear();
    for (const envelope of pending) {
      try {
        this.add(envelope);
      } catch {
        continue;
      }
    }
  }
}
