import type { Kind, Row } from '../sync/row';
import type { Reader } from '../sync/source';
import { DAY } from '../time/durations';
import type { Reminder, Subject } from './alarms';

/** How long what was deleted can be brought back. */
export const KEPT_DAYS = 30;

export const keptUntil = (since: number | null | undefined, days = KEPT_DAYS): number =>
  (since ?? Infinity) + days * DAY;

export interface Expiry {
  kind: Kind;
  row: Row<object>;
  /** Infinity for a row that stays. */
  at: number;
}

/** A reminder that erases each of a subject's rows when its time comes. */
export function sweepOf(type: string, expiriesOf: (reader: Reader, subject: Subject) => Expiry[]): Reminder {
  return {
    type,

    next(reader, subject, after) {
      const at = expiriesOf(reader, subject).reduce(
        (first, expiry) => (expiry.at > after ? Math.min(first, expiry.at) : first),
        Infinity,
      );
      return at < Infinity ? { at, lapsesAt: Infinity } : undefined;
    },

    ring(tx, subject) {
      for (const { kind, row, at } of expiriesOf(tx, subject)) if (at <= tx.now) tx.remove(kind, row);
    },
  };
}
