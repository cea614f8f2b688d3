import { eventOf, type EventRow } from '../events/rows';
import { pairOf } from '../friends/rows';
import { myPairs } from '../friends/views';
import { groupOf, type GroupRow } from '../groups/rows';
import { myGroupsWith, personIn } from '../groups/views';
import { isPairHome } from '../homes';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import { aboutOf } from '../people/rows';
import type { Reader, View } from '../sync/source';
import { mainSpace } from '../sync/space';
import { joined } from '../words';
import { chatOf } from './access';
import type { ChatRef } from './readMarkers';
import { Chat, type ChatRow } from './rows';

/** Where a chat is, as one person sees it: in a group, at one of its events, or with one other person. */
export interface Place extends ChatRef {
  chat: ChatRow;
  title: string;
  /** The title, unless that is only the group's name. */
  topic: string | null;
  /** Whether it can be written in. */
  isOpen: boolean;
  /** Made by merely opening it, so not worth a line in a list until someone writes. */
  isImplicit: boolean;
  startedAt: number;
  group?: GroupRow;
  event?: EventRow;
  other?: Person;
}

type Setting = Omit<Place, keyof ChatRef | 'chat'>;

function inGroup(reader: Reader, groupId: string, chat: ChatRow | undefined): Setting | undefined {
  const group = groupOf(reader, groupId);
  if (!group || !chat) return undefined;
  const event = chat.parent ? eventOf(reader, groupId, chat.parent) : undefined;
  const topic = event?.data.title ?? chat.data.name;
  const startedAt = chat.data.createdAt ?? group.data.createdAt;
  return {
    title: topic ?? group.data.name,
    topic,
    isOpen: true,
    isImplicit: Boolean(event),
    startedAt,
    group,
    event,
  };
}

function inPair(reader: Reader, home: string, me: PersonId): Setting | undefined {
  const pair = pairOf(reader, home)?.data;
  const id = pair?.people.find((each) => each !== me);
  if (!pair || !id) return undefined;
  // A membership gets its picture only from the server, some time after the chat was started.
  const about = pair.isOpen ? aboutOf(reader, id)?.data : undefined;
  const other = about ? { id, name: about.name, avatar: about.avatar } : personIn(reader, home, id);
  return {
    title: other.name,
    topic: other.name,
    isOpen: pair.isOpen,
    isImplicit: true,
    startedAt: pair.createdAt,
    other,
  };
}

export function placeOf(reader: Reader, { groupId, chatId }: ChatRef, me: PersonId): Place | undefined {
  const chat = chatOf(reader, { groupId, chatId });
  const setting = isPairHome(groupId) ? inPair(reader, groupId, me) : inGroup(reader, groupId, chat);
  return chat && setting && { groupId, chatId, chat, ...setting };
}

/** A group or a pair. */
export interface ChatHome {
  id: string;
}

export function myChatHomes(view: View, me: PersonId, toolsOff: readonly string[]): ChatHome[] {
  return toolsOff.includes('chat') ? [] : [...myGroupsWith('chat', view, me, toolsOff), ...myPairs(view, me)];
}

export function placesIn(reader: Reader, homes: readonly ChatHome[], me: PersonId): Place[] {
  return homes.flatMap(({ id: groupId }) =>
    reader
      .list(Chat, mainSpace(groupId))
      .flatMap(({ id }) => placeOf(reader, { groupId, chatId: id }, me) ?? []),
  );
}

/** The group's name, unless the title says it. */
export const contextOf = ({ topic, group }: Place): string | undefined =>
  topic ? group?.data.name : undefined;

/** For a list across groups. */
export const fullTitleOf = (place: Place): string => joined([place.title, contextOf(place)]);
