import type { Session } from '@friends/client/types';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { Message, type MessageRow } from '@friends/core/chat/rows';
import { messagesOf, threadOf } from '@friends/core/chat/views';
import type { Clock } from '@friends/core/time/clock';
import { SECOND } from '@friends/core/time/durations';
import { batch, computed, effect, signal, untracked } from '@preact/signals-core';
import { createContext } from 'react';
import { useProvided } from '../../../session/contexts';
import { showToast } from '../../../ui/toast';
import { summaryOf } from '../useChats';
import { type Far, farStretch, holds, newestStretch, type Passage } from './stretch';

const HIGHLIGHT_MS = 3 * SECOND;
const OPENING_WAIT_MS = 1.5 * SECOND;
/** Up to this many new messages are simply added at the end, where they fit on the screen. */
const FEW = 3;

/** Where the list should go: to a message, or without `sort` to the end. Each new object moves it once. */
export interface Landing {
  sort?: number;
  isUnread?: boolean;
}

/** Where a person is in an open chat. What the device holds stays on screen until a far message has loaded. */
export class Reading {
  readonly landing = signal<Landing>({});
  readonly highlighted = signal<number | undefined>(undefined);
  /** As it was on opening, so that the divider stays put while the person reads on. */
  readonly unread = signal<{ from: number; count: number } | undefined>(undefined);
  /** Opened at a far message. The newest are drawn only if it is slow to come, as they would delay it. */
  readonly isOpeningFar = signal(false);
  readonly hasSent = signal(false);
  readonly burst = signal<{ message: MessageRow; turn: number } | undefined>(undefined);
  readonly newest = computed(() => messagesOf(this.session.view, this.chat));
  readonly isSeeking = computed(() => this.sought.value !== undefined);
  readonly stretch = computed(() => farStretch(this.far.value) ?? this.latest.value);
  /** Not while seeking, when the list shows messages that nobody asked for. */
  readonly seenUpTo = computed(() => (this.isSeen.value && !this.isSeeking.value ? this.lastOnScreen() : 0));

  private readonly isSeen = signal(false);
  private readonly idsOnScreen = signal<readonly string[]>([]);
  private readonly newestKey = signal(0);
  private readonly latest = computed(() =>
    newestStretch(this.session, this.chat, this.newest.value, this.newestKey.value),
  );
  private readonly far = signal<Far | undefined>(undefined);
  private readonly sought = signal<{ landing: Landing; passage?: Passage } | undefined>(undefined);
  private turns = 0;
  private leftAtEnd = false;
  private cancelFade: (() => void) | undefined;

  constructor(
    private readonly session: Session,
    private readonly clock: Clock,
    readonly chat: ChatRef,
    at?: number,
  ) {
    const firstUnread = this.markUnread();
    this.landing.value = at ? { sort: at } : firstUnread;
    this.isOpeningFar.value = at !== undefined && !holds(this.stretch.peek(), at);
  }

  /** Returns how to stop. */
  start(): () => void {
    this.seekUnread();
    const stops = [
      effect(() => this.arrive()),
      this.followNewMessages(),
      this.clock.after(OPENING_WAIT_MS, () => void (this.isOpeningFar.value = false)),
    ];
    return () => {
      for (const stop of stops) stop();
      this.cancelFade?.();
    };
  }

  /** Goes to the message with this number, and highlights it. */
  show(sort: number): void {
    const landing = { sort };
    if (sort > (this.newest.peek().at(-1)?.sort ?? 0)) void this.catchUpTo(sort);
    else if (holds(this.stretch.peek(), sort)) this.land(landing, this.far.peek());
    else if (holds(this.latest.peek(), sort)) this.land(landing);
    else this.seek(sort, landing);
  }

  showLatest(): void {
    this.land({});
  }

  see(messageIds: readonly string[]): void {
    this.idsOnScreen.value = messageIds;
  }

  /** Whether the chat is on top, with the app in front. */
  setSeen(isSeen: boolean): void {
    batch(() => {
      if (isSeen && this.leftAtEnd) this.reopenIfBehind();
      this.leftAtEnd = !isSeen && this.hasReached(this.newest.peek().at(-1));
      this.isSeen.value = isSeen;
    });
  }

  playBurst(message: MessageRow): void {
    this.burst.value = { message, turn: ++this.turns };
  }

  endBurst(): void {
    this.burst.value = undefined;
  }

  private lastOnScreen(): number {
    const { space } = threadOf(this.chat);
    const shown = this.idsOnScreen.value.flatMap((id) => this.session.view.get(Message, space, id) ?? []);
    return Math.max(0, ...shown.map(({ sort, pending }) => (pending === 'new' ? 0 : sort)));
  }

  /** Until the list is laid out, this goes by where it is about to land. */
  private hasReached(last: MessageRow | undefined): boolean {
    const ids = this.idsOnScreen.peek();
    return last && ids.length > 0 ? ids.includes(last.id) : !this.landing.peek().sort;
  }

  /** Places the divider, and returns the way there. */
  private markUnread(): Landing {
    const { read = 0, unread = 0 } = summaryOf(this.session, this.chat) ?? {};
    if (unread === 0) return {};
    this.unread.value = { from: read + 1, count: unread };
    return { sort: read + 1, isUnread: true };
  }

  private seekUnread(): void {
    const { sort, isUnread } = this.landing.peek();
    if (sort && isUnread && !holds(this.stretch.peek(), sort)) this.seek(sort, { sort, isUnread });
  }

  /** After time away or offline, following the end would skip what was missed and mark it as read. */
  private reopenIfBehind(): void {
    if (this.isSeeking.peek() || (summaryOf(this.session, this.chat)?.unread ?? 0) <= FEW) return;
    this.see([]);
    this.newestKey.value = ++this.turns;
    this.land(this.markUnread());
    this.seekUnread();
  }

  /** An alert can be tapped before its message has reached the device. */
  private async catchUpTo(sort: number): Promise<void> {
    const sought = { landing: { sort } };
    this.sought.value = sought;
    await this.session.refresh();
    if (this.sought.peek() !== sought) return;
    if (this.newest.peek().some((message) => message.sort >= sort)) this.show(sort);
    else this.sought.value = undefined;
  }

  private seek(sort: number, landing: Landing): void {
    this.sought.value = { landing, passage: this.session.excerpt(Message, threadOf(this.chat), sort) };
  }

  private arrive(): void {
    const { landing, passage } = this.sought.value ?? {};
    if (!landing || !passage || passage.older() === 'loading') return;
    untracked(() => {
      if (passage.rows()?.length) return this.land(landing, { key: ++this.turns, passage });
      this.sought.value = undefined;
      this.isOpeningFar.value = false;
      if (landing.isUnread) return;
      showToast(
        passage.older() === 'failed'
          ? 'That message isn’t on this device. Try again when you are online.'
          : 'That message is from before you joined.',
      );
    });
  }

  private land(landing: Landing, far?: Far): void {
    this.cancelFade?.();
    batch(() => {
      this.sought.value = undefined;
      if (far !== this.far.peek()) this.see([]);
      this.isOpeningFar.value = false;
      this.far.value = far;
      this.landing.value = landing;
      this.highlighted.value = landing.isUnread ? undefined : landing.sort;
    });
    if (this.highlighted.peek())
      this.cancelFade = this.clock.after(HIGHLIGHT_MS, () => void (this.highlighted.value = undefined));
  }

  /** Sending, from whichever screen or sheet, returns to the end. A burst plays once, as it comes in. */
  private followNewMessages(): () => void {
    const opening = this.newest.peek();
    const from = opening.findLast(({ pending }) => pending !== 'new')?.sort ?? 0;
    const isLater = ({ sort }: MessageRow): boolean => sort > from;
    const met = new Set(opening.filter(isLater).map(({ id }) => id));
    let last = opening.at(-1);
    return this.newest.subscribe((messages) => {
      const added = messages.filter((each) => isLater(each) && !met.has(each.id));
      for (const { id } of added) met.add(id);
      const burst = added.findLast(({ data }) => data.burst);
      if (burst && this.isSeen.peek() && added.length <= FEW) this.playBurst(burst);
      if (added.some(({ pending }) => pending === 'new')) {
        this.hasSent.value = true;
        this.unread.value = undefined;
        this.showLatest();
      } else if (added.length > FEW && this.isSeen.peek() && this.hasReached(last)) {
        this.reopenIfBehind();
      }
      last = messages.at(-1);
    });
  }
}

export const ReadingContext = createContext<Reading | null>(null);
export const useReading = (): Reading => useProvided(ReadingContext);
