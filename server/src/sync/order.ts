import type { PersonId } from '@friends/core/ids';
import type { Refusal } from '@friends/core/refusal';
import { type Model, readWork, type Work } from '@friends/core/sync/model';
import type { Circumstances } from '@friends/core/sync/transaction';
import type { Envelope } from '@friends/core/sync/wire';
import { DAY } from '@friends/core/time/durations';

const OLDEST_CLAIMED_TIME_MS = 30 * DAY;

/** A command that the server has taken in: ready to run, or already refused. */
export interface Order extends Circumstances {
  work: Work | Refusal;
}

export function readOrder(
  model: Model,
  envelope: Envelope,
  { actor, now, from }: { actor: PersonId; now: number; from: 'device' | 'server' },
): Order {
  const at = Math.min(now, Math.max(envelope.at, now - OLDEST_CLAIMED_TIME_MS));
  return { commandId: envelope.id, actor, at, now, work: readWork(model, envelope, from) };
}

export function homesOf({ work, actor }: Order): string[] {
  return typeof work === 'string' ? [] : work.command.homes(work.input, actor);
}
