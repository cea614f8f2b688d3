import { Chat } from '@friends/core/chat/rows';
import { childOf } from '@friends/core/children/rows';
import { DatePoll } from '@friends/core/datePolls/rows';
import { Draw } from '@friends/core/draws/rows';
import { Event } from '@friends/core/events/rows';
import { groupOf, Member } from '@friends/core/groups/rows';
import { isPairHome } from '@friends/core/homes';
import type { PersonId } from '@friends/core/ids';
import type { Reader } from '@friends/core/sync/source';
import { mainSpace } from '@friends/core/sync/space';
import { tripsIn } from '@friends/core/trips/views';

/** A home as one person may know it. */
export interface KnownHome {
  /** Empty for the person's own. */
  shelf: '' | 'Children/' | 'Chats/' | 'Groups/';
  name: string;
  stillReads: boolean;
  /** Their own id, and those of the children and placeholders whose place they took. */
  selves: Set<string | undefined>;
  /** The chats, events and polls that rows lie under, by id. */
  parents: Map<string, { title: string | null; organiserId?: PersonId }>;
}

export function knownHome(reader: Reader, home: string, personId: PersonId): KnownHome {
  const space = mainSpace(home);
  const [child, group, members] = [childOf(reader, home), groupOf(reader, home), reader.list(Member, space)];
  const parents: KnownHome['parents'] = new Map();
  for (const { id, data } of reader.list(Chat, space)) parents.set(id, { title: data.name });
  for (const { id, data } of [...reader.list(DatePoll, space), ...reader.list(Event, space)])
    parents.set(id, data);
  for (const { id, data } of reader.list(Draw, space)) parents.set(id, data);
  for (const { id, data } of tripsIn(reader, home)) parents.set(id, data);
  const formerSelves = members.filter(({ data }) => data.sameAs === personId).map(({ id }) => id);
  const known = { stillReads: true, selves: new Set([personId, ...formerSelves]), parents };

  if (home === personId) return { ...known, shelf: '', name: 'You' };
  if (child) return { ...known, shelf: 'Children/', name: child.data.name };
  const shelf = isPairHome(home) ? 'Chats/' : 'Groups/';
  if (!members.some(({ id, data }) => id === personId && data.status === 'active'))
    return { ...known, shelf, name: 'Former', stillReads: false, parents: new Map() };
  return { ...known, shelf, name: (group ?? members.find(({ id }) => id !== personId))?.data.name ?? '' };
}
