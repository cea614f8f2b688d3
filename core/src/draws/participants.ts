import { currentId, isPresent, memberOf } from '../groups/rows';
import { personIn } from '../groups/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { DrawEntry, type DrawRow, type EntryRow } from './rows';

export interface Participant extends Person {
  entry: EntryRow;
}

/** A child whose new account waits for an admin's approval keeps their place. */
export function isAround(reader: Reader, groupId: string, personId: PersonId): boolean {
  const member = memberOf(reader, groupId, currentId(reader, groupId, personId));
  return member?.data.status === 'requested' ? member.data.claims !== undefined : isPresent(member);
}

/** Each once, in the order of joining. One's own entry goes over that of a placeholder that one has claimed. */
export function participantsOf(reader: Reader, draw: DrawRow): Participant[] {
  const groupId = homeOf(draw.space);
  const byId = new Map<PersonId, Participant>();
  for (const entry of reader.list(DrawEntry, draw.space, draw.id)) {
    const person = personIn(reader, groupId, entry.data.personId);
    const counts = person.id === entry.data.personId || !byId.has(person.id);
    if (counts && isAround(reader, groupId, person.id)) byId.set(person.id, { ...person, entry });
  }
  return [...byId.values()];
}

/** A held seat whose link was last opened before its name was drawn, or may have changed. */
export const mustLookAgain = ({ entry: { data } }: Participant): boolean =>
  data.link?.opened !== undefined && !data.hasUnwrapped;

export const participantIn = (reader: Reader, draw: DrawRow, personId: PersonId): Participant | undefined =>
  participantsOf(reader, draw).find(({ id }) => id === personId);
