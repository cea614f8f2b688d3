import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { tellNewlySeated } from './answers';
import { guestsOf } from './guests';
import { Event, Rsvp } from './rows';
import { Series } from './Series';
import { whenIn } from './time';
import { isOver } from './views';

/** Runs a change that takes people out of a group, and tells those who get their seats. */
export function passOnSeats(tx: Transaction, groupId: string, takeOut: () => void): void {
  const space = mainSpace(groupId);
  const limited = tx
    .list(Event, space)
    .map((event) => new Series(tx, event))
    .filter(({ event, changes }) => event.data.seats || changes.some(({ data }) => data.details.seats));
  const before = limited.flatMap((series) => {
    const { event } = series;
    return [...new Set(tx.list(Rsvp, space, event.id).map(({ data }) => data.occurrence))]
      .flatMap((key) => series.at(key) ?? [])
      .filter(({ time }) => !isOver(whenIn(time.zone, time), tx.now))
      .map((occurrence) => ({ event, occurrence, guests: guestsOf(tx, { event, occurrence }) }));
  });
  takeOut();
  for (const { guests, ...gathering } of before) tellNewlySeated(tx, gathering, guests);
}
