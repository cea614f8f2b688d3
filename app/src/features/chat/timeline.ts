import type { NotSent, Session } from '@friends/client/types';
import { sendMessage } from '@friends/core/chat/commands';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { MessageRow } from '@friends/core/chat/rows';
import { messagesOf } from '@friends/core/chat/views';
import { personIn } from '@friends/core/groups/views';
import type { PersonId } from '@friends/core/ids';
import { MINUTE } from '@friends/core/time/durations';
import type { Dates } from '../../wording/dates';
import { wordMessage } from './wording';

/** A longer pause starts a new run, with its own name and time. */
const RUN_GAP_MS = 10 * MINUTE;

/** One line of a chat. Flat, so that `memo` can tell that it has not changed. */
export interface Entry {
  id: string;
  at: number;
  authorId: PersonId;
  authorName: string;
  isMine: boolean;
  text: string;
  isNotice?: boolean;
  isEdited?: boolean;
  isDeleted?: boolean;
  /** `sent` is shown only on my newest confirmed message. */
  delivery?: 'pending' | 'sent';
  notSent?: NotSent;
  /** Set on a day's first entry. */
  day?: string;
  startsRun?: boolean;
  endsRun?: boolean;
}

function storedEntries(session: Session, chat: ChatRef): Entry[] {
  const messages = messagesOf(session.view, chat);
  const isMine = ({ data }: MessageRow): boolean => data.authorId === session.personId && !data.notice;
  const lastSent = messages.findLast((message) => isMine(message) && !message.pending);
  return messages.map((message) => {
    const { at, authorId, text, notice, edited, deleted } = message.data;
    const confirmed = message === lastSent && !deleted ? 'sent' : undefined;
    return {
      id: message.id,
      at,
      authorId,
      authorName: personIn(session.view, chat.groupId, authorId).name,
      isMine: isMine(message),
      text: notice ? wordMessage(session, message) : text,
      isNotice: notice !== undefined,
      isEdited: edited && !deleted,
      isDeleted: deleted,
      delivery: message.pending ? 'pending' : confirmed,
    };
  });
}

function refusedEntries({ notSent: refused, personId }: Session, { chatId }: ChatRef): Entry[] {
  return refused.value.flatMap((notSent) => {
    const input =
      notSent.name === sendMessage.name ? sendMessage.input.safeParse(notSent.input).data : undefined;
    if (input?.chatId !== chatId) return [];
    return {
      id: notSent.id,
      at: notSent.at,
      authorId: personId,
      authorName: '',
      isMine: true,
      text: input.text,
      notSent,
    };
  });
}

/** A chat as it is drawn, oldest first, with refused messages where they were written. */
export function timelineOf(session: Session, chat: ChatRef, dates: Dates): Entry[] {
  const entries = storedEntries(session, chat);
  for (const refused of refusedEntries(session, chat))
    entries.splice(entries.findLastIndex(({ at }) => at <= refused.at) + 1, 0, refused);

  let previous: Entry | undefined;
  for (const entry of entries) {
    if (!previous || !dates.isSameDay(previous.at, entry.at)) entry.day = dates.day(entry.at);
    entry.startsRun = !previous || entry.day !== undefined || !isSameRun(previous, entry);
    entry.endsRun = true;
    if (previous) previous.endsRun = entry.startsRun;
    previous = entry;
  }
  return entries;
}

function isSameRun(a: Entry, b: Entry): boolean {
  return a.authorId === b.authorId && !a.isNotice && !b.isNotice && b.at - a.at < RUN_GAP_MS;
}
