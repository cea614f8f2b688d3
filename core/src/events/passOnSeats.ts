import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Event } from './rows';
import { seatingsIn, tellSeatMoves } from './seating';
import { Series } from './Series';

/** Runs a change that takes people out of a group, and tells those who get their seats. */
export function passOnSeats(tx: Transaction, groupId: string, takeOut: () => void): void {
  const before = tx
    .list(Event, mainSpace(groupId))
    .map((event) => new Series(tx, event))
    .filter(({ event, changes }) => event.data.seats || changes.some(({ data }) => data.details.seats))
    .map((series) =>
      seatingsIn(tx, series, { scope: 'all', occurrence: series.event.data.firstOccurrence }, tx.now),
    );
  takeOut();
  for (const seatings of before) tellSeatMoves(tx, seatings);
}
