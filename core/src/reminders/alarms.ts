import { z } from 'zod';
import { PersonId } from '../ids';
import { defineJob } from '../sync/job';
import { defineKind } from '../sync/row';
import type { Reader } from '../sync/source';
import { homeOf, type SpaceId, serverSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Name, Space } from '../sync/wire';

/** The row that a reminder is about. */
export interface Subject {
  space: SpaceId;
  id: string;
}

export interface Due {
  at: number;
  /** After this it is of no use, as once an event has begun. */
  lapsesAt: number;
  /** Such as which occurrence. */
  part?: string;
}

/** One kind of reminder. Both functions are pure, and are asked again when it fires. */
export interface Reminder {
  type: string;
  /** The first that is due later than `after`. Undefined if there is none, or the subject is gone. */
  next(reader: Reader, subject: Subject, after: number): Due | undefined;
  /** Tells whomever it is for by now. */
  ring(tx: Transaction, subject: Subject, due: Due): void;
}

/** When a subject's next reminder is due. */
export const Alarm = defineKind({ name: 'alarm', schema: z.object({ at: z.int() }) });

export const Ringing = z.object({ type: Name, space: Space, id: Name, at: z.int() });
/** Each subject has one, however often it changes. */
export const ringAlarmJob = defineJob({
  name: 'ringAlarm',
  payload: Ringing,
  key: ({ type, space, id }) => `alarm/${type}/${space}/${id}`,
});

/** Who rings an alarm. Nobody, so that nobody is left out as its actor. */
export const NO_ONE = PersonId.parse('00000000-0000-0000-0000-000000000000');

export function alarmAddress({ type }: Reminder, { space, id }: Subject): [SpaceId, string] {
  return [serverSpace(homeOf(space)), `${type}/${id}`];
}

/** Call it after any change that may bring a subject's next reminder forward. */
export function setAlarm(tx: Transaction, reminder: Reminder, subject: Subject, after = tx.now): void {
  const [space, id] = alarmAddress(reminder, subject);
  const alarm = tx.get(Alarm, space, id);
  // One that is due but has not rung yet must not be passed over.
  const at = reminder.next(tx, subject, Math.min(after, (alarm?.data.at ?? Infinity) - 1))?.at;
  if (at === alarm?.data.at) return;
  if (at !== undefined) tx.put(Alarm, space, { id, data: { at } });
  else if (alarm) tx.remove(Alarm, alarm);
  // Without an alarm, the job that waits is replaced by one that runs at once and finds nothing to do.
  const ringing = { type: reminder.type, space: subject.space, id: subject.id, at: at ?? 0 };
  tx.enqueue(ringAlarmJob, ringing, at ?? null);
}
