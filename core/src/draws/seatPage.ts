import { memberOf } from '../groups/rows';
import { personIn } from '../groups/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Refusal } from '../refusal';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import type { HeldSeat } from './heldSeats';
import { giftDayOf } from './occasion';
import { type DrawDetails, slipOf } from './rows';
import { type ListedWish, wishesIn } from './wishes';

/** All that someone who holds a seat's link learns without opening it. */
export interface SeatPreview {
  title: string;
  name: string;
  organiser: string;
  isDrawn: boolean;
  isOpened: boolean;
}

/** All that the device which opened it learns. */
export interface SeatPage extends SeatPreview, Pick<DrawDetails, 'description' | 'budget'> {
  day: string | undefined;
  wishes: ListedWish[];
  /** Undefined before the draw, and while a drop-out has left the seat without a name. */
  drawn: { recipient: Person; wishes: ListedWish[]; isNew: boolean } | undefined;
  wasOpenedBefore: boolean;
}

/** Another member is turned away, so that trying a link out neither shows its name nor uses it up. */
export function refusalAt(
  reader: Reader,
  seat: HeldSeat,
  visitor: PersonId | undefined,
): Refusal | undefined {
  if (seat.binding === 'elsewhere') return 'seat_opened_elsewhere';
  const isMember = visitor && memberOf(reader, homeOf(seat.draw.space), visitor)?.data.status === 'active';
  return isMember && seat.binding === 'none' ? 'seat_of_another' : undefined;
}

export function previewOf(reader: Reader, { draw, name, binding }: HeldSeat): SeatPreview {
  const { title, organiserId, drawnAt } = draw.data;
  const organiser = personIn(reader, homeOf(draw.space), organiserId).name;
  return { title, name, organiser, isDrawn: drawnAt !== null, isOpened: binding !== 'none' };
}

export function pageOf(reader: Reader, seat: HeldSeat): SeatPage | undefined {
  if (seat.binding !== 'here') return undefined;
  const { draw, entry } = seat;
  const wishes = wishesIn(reader, draw);
  const { recipientId, round = 1 } = slipOf(reader, draw, entry.data.personId)?.data ?? {};
  const recipient = recipientId ? personIn(reader, homeOf(draw.space), recipientId) : undefined;
  return {
    ...previewOf(reader, seat),
    description: draw.data.description,
    budget: draw.data.budget,
    day: giftDayOf(reader, draw),
    wishes: wishes.get(seat.id) ?? [],
    drawn: recipient && {
      recipient: { id: recipient.id, name: recipient.name },
      wishes: wishes.get(recipient.id) ?? [],
      isNew: round > 1,
    },
    wasOpenedBefore: Boolean(entry.data.openedBefore),
  };
}
