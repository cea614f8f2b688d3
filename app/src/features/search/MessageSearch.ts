import type { Call, Session } from '@friends/client/types';
import type { ApiError } from '@friends/core/api/endpoint';
import { type Place, placesIn } from '@friends/core/chat/place';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { MessageRow } from '@friends/core/chat/rows';
import { threadOf } from '@friends/core/chat/views';
import { parseQuery } from '@friends/core/search/match';
import {
  type Bookmark,
  FILE_HITS_AT_ONCE,
  type Hit,
  type Hits,
  HITS_AT_ONCE,
  type Holding,
  searchMessagesEndpoint,
} from '@friends/core/search/messages';
import { fromTheNewest, scanMessages } from '@friends/core/search/scan';
import type { SearchScope } from '@friends/core/search/scope';
import { signal } from '@preact/signals-core';
import { chatHomesOf } from '../chat/useChats';

export interface SearchProgress {
  hits: readonly Hit[];
  status: 'searching' | 'hasMore' | 'complete';
  /** Why the server could not search. The device's own messages were searched instead. */
  failure?: ApiError;
}

export function chatsIn(session: Session, { groupId, chatId }: SearchScope): Place[] {
  const places = placesIn(session.view, chatHomesOf(session, groupId), session.personId);
  return places.filter((chat) => !chatId || chat.chatId === chatId);
}

/** One search through history, a page at a time: on the server, or on the device's disk once that fails. */
export class MessageSearch {
  readonly progress = signal<SearchProgress>({ hits: [], status: 'searching' });
  private cursor: Bookmark[] | undefined;
  private isStopped = false;

  constructor(
    private readonly session: Session,
    private readonly call: Call,
    private readonly asked: SearchScope & { text: string; holding?: Holding },
  ) {}

  /** Goes on until it has another page of hits, or has searched everything. */
  async findMore(): Promise<void> {
    this.isStopped = false;
    this.update({ status: 'searching' });
    let wanted = this.asked.holding ? FILE_HITS_AT_ONCE : HITS_AT_ONCE;
    while (this.progress.peek().status === 'searching' && !this.isStopped) {
      const { hits, cursor } = (await this.askServer(wanted)) ?? (await this.scanDisk(wanted));
      this.cursor = cursor;
      wanted -= hits.length;
      const status = cursor.length === 0 ? 'complete' : wanted > 0 ? 'searching' : 'hasMore';
      this.update({ hits: [...this.progress.peek().hits, ...hits], status });
    }
  }

  stop(): void {
    this.isStopped = true;
  }

  private async askServer(limit: number): Promise<Hits | undefined> {
    if (this.session.connection.peek() === 'offline') this.update({ failure: 'unavailable' });
    if (this.progress.peek().failure) return undefined;
    const answer = await this.call(searchMessagesEndpoint, { ...this.asked, cursor: this.cursor, limit });
    if (answer.ok) return answer.value;
    this.update({ failure: answer.error });
    return undefined;
  }

  private scanDisk(limit: number): Promise<Hits> {
    // A disk that can't be read holds nothing to find.
    const read = async (chat: ChatRef, sort: number, size: number): Promise<MessageRow[]> =>
      (await this.session.readStored(threadOf(chat), { sort, id: '' }, size).catch(() => [])) as MessageRow[];
    return scanMessages({
      query: this.asked.holding ?? parseQuery(this.asked.text),
      cursor: this.cursor ?? fromTheNewest(chatsIn(this.session, this.asked)),
      limit,
      read,
      mustPause: () => this.isStopped,
    });
  }

  private update(changes: Partial<SearchProgress>): void {
    this.progress.value = { ...this.progress.peek(), ...changes };
  }
}
