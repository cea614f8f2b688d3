import type { ChatRef } from '@friends/core/chat/readMarkers';
import { Message, type MessageRow } from '@friends/core/chat/rows';
import type { Result } from '@friends/core/api/endpoint';
import { parseQuery } from '@friends/core/search/match';
import { type Hits, MAX_SEARCHED_CHATS, type MessageSearchRequest } from '@friends/core/search/messages';
import { fromTheNewest, scanMessages } from '@friends/core/search/scan';
import { chatSpace } from '@friends/core/sync/space';
import type { Pool } from 'pg';
import type { Sealer } from '../sync/Sealer';
import { inTransaction, prepared } from '../sync/sql';
import { readableChats } from './readableChats';

/** After this long a request answers with what it has, and the device asks for the rest. */
const SLICE_MS = 200;

export type SearchTask = MessageSearchRequest & { personId: string };

type SealedMessage = Pick<MessageRow, 'id' | 'sort' | 'seq' | 'born'> & { sealed: Buffer };

// The floor is applied after the limit, so that a newcomer's search never walks the history below it.
const selectSealed = prepared<SealedMessage>(
  'selectSealedMessages',
  `select * from (
     select id, sort, seq, born, sealed from rows
     where kind_key(space, kind) = kind_key($1, $2) and parent = $3 and sort < $4 and sealed is not null
     order by sort desc limit $5
   ) r
   where born > $6 order by sort desc`,
);

const selectKey = prepared<{ wrapped: string }>(
  'selectThreadKey',
  'select wrapped from thread_keys where (space, parent) = ($1, $2)',
);

const keyOf = ({ groupId, chatId }: ChatRef): string => `${groupId}/${chatId}`;

/** One slice of a search. Access and messages come from one snapshot, and the words stay out of the database. */
export function searchHistory(pool: Pool, sealer: Sealer, task: SearchTask): Promise<Result<Hits>> {
  return inTransaction(pool, 'repeatable read, read only', async (connection) => {
    const chats = await readableChats(connection, sealer, task.personId, task);
    if (chats.length > MAX_SEARCHED_CHATS) return { ok: false, error: 'too_large' };
    const floors = new Map(chats.map((chat) => [keyOf(chat), chat.floor]));

    async function read(chat: ChatRef, before: number, size: number): Promise<MessageRow[]> {
      const [space, kind, parent] = [chatSpace(chat.groupId), Message.name, chat.chatId];
      const [[key], rows] = await Promise.all([
        selectKey(connection, space, parent),
        selectSealed(connection, space, kind, parent, before, size, floors.get(keyOf(chat))),
      ]);
      return rows.map(({ id, sort, seq, born, sealed }) => {
        const data = sealer.unseal({ space, kind, id }, sealed, key?.wrapped) as MessageRow['data'];
        return { space, kind, parent, id, sort, seq, born, data };
      });
    }

    const pauseAt = performance.now() + SLICE_MS;
    const value = await scanMessages({
      query: task.holding ?? parseQuery(task.text),
      // A cursor comes from the device, so it can only narrow what is searched.
      cursor: task.cursor?.filter((chat) => floors.has(keyOf(chat))) ?? fromTheNewest(chats),
      limit: task.limit,
      read,
      mustPause: () => performance.now() > pauseAt,
    });
    return { ok: true, value };
  });
}
