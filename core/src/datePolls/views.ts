import { type When, whenIn } from '../events/time';
import { isOver } from '../events/views';
import { mayChangePlan } from '../groups/access';
import { currentId, everyoneIn } from '../groups/rows';
import { personIn } from '../groups/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import { DateMark, DateOffer, type DateOfferRow, DatePoll, type DatePollRow, Mark, timeKey } from './rows';

/** An offered time with everyone's marks, as someone in one zone sees it. */
export interface Tally {
  key: string;
  offer: DateOfferRow;
  when: When;
  people: Record<Mark | 'unmarked', Person[]>;
}

/** Earliest first. Only those who are in the group now count. */
export function talliesOf(reader: Reader, poll: DatePollRow, zone: string): Tally[] {
  const groupId = homeOf(poll.space);
  const everyone = everyoneIn(reader, groupId).map(({ data }) => personIn(reader, groupId, data.personId));
  // One's own mark goes over that made for the placeholder one was.
  const marks = new Map(
    reader
      .list(DateMark, poll.space, poll.id)
      .map(({ data }) => ({ ...data, owner: currentId(reader, groupId, data.personId) }))
      .sort((a, b) => Number(a.owner === a.personId) - Number(b.owner === b.personId))
      .map((each) => [each.timeKey + each.owner, each.mark]),
  );
  return reader
    .list(DateOffer, poll.space, poll.id)
    .map((offer) => {
      const key = timeKey(offer.data.time);
      const people: Tally['people'] = { yes: [], maybe: [], no: [], unmarked: [] };
      for (const person of everyone) people[marks.get(key + person.id) ?? 'unmarked'].push(person);
      return { key, offer, when: whenIn(zone, offer.data.time), people };
    })
    .sort((a, b) => a.when.startsAt - b.when.startsAt);
}

export function markOf({ people }: Tally, personId: PersonId): Mark | null {
  return Mark.options.find((mark) => people[mark].some(({ id }) => id === personId)) ?? null;
}

/** Those who have marked none of these times. */
export const silentIn = (tallies: readonly Tally[]): Person[] =>
  tallies[0]?.people.unmarked.filter(({ id }) => tallies.every((tally) => !markOf(tally, id))) ?? [];

/** Those ahead that most people can make, and of these the ones with most yeses. */
export function bestOf(tallies: readonly Tally[], now: number): Tally[] {
  const able = ({ people }: Tally): number => people.yes.length + people.maybe.length;
  const bestFirst = (a: Tally, b: Tally): number =>
    able(b) - able(a) || b.people.yes.length - a.people.yes.length;
  const ranked = tallies.filter((tally) => able(tally) > 0 && !isOver(tally.when, now)).sort(bestFirst);
  return ranked.filter((tally) => bestFirst(tally, ranked[0] ?? tally) === 0);
}

export function mayWithdraw(reader: Reader, poll: DatePollRow, offer: DateOfferRow, me: PersonId): boolean {
  return offer.data.offeredBy === me || mayChangePlan(reader, poll, me);
}

/** Those whose time is not chosen yet. */
export const undecidedPolls = (reader: Reader, groupId: string): DatePollRow[] =>
  reader.list(DatePoll, mainSpace(groupId)).filter(({ data }) => !data.chosen);

export interface PollSummary {
  poll: DatePollRow;
  /** The times that have not passed. */
  ahead: Tally[];
  /** I have marked none of them. */
  needsAnswer: boolean;
}

export function summaryOf(
  reader: Reader,
  poll: DatePollRow,
  me: PersonId,
  now: number,
  zone: string,
): PollSummary {
  const ahead = talliesOf(reader, poll, zone).filter(({ when }) => !isOver(when, now));
  return { poll, ahead, needsAnswer: ahead.length > 0 && !ahead.some((tally) => markOf(tally, me)) };
}
