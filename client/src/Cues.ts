import type { PersonId } from '@friends/core/ids';
import { type Thread, threadKey } from '@friends/core/sync/row';
import { type Cue, TYPING_REPEAT_MS, WATCH_REPEAT_MS } from '@friends/core/sync/wire';
import type { Clock } from '@friends/core/time/clock';
import { signal } from '@preact/signals-core';
import type { Typist } from './types';

const TYPING_SHOWN_MS = 2 * TYPING_REPEAT_MS;

/** What is on screen and who is typing. None of it is stored, and without a socket none of it is sent. */
export class Cues {
  private readonly typists = signal<readonly (Typist & { thread: string; cancel: () => void })[]>([]);
  private readonly watched: { thread: Thread }[] = [];
  private lastTyping = { thread: '', at: 0 };
  private cancelRepeat: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly send: (cue: Cue) => void,
  ) {}

  watch(thread: Thread): () => void {
    const entry = { thread };
    this.watched.push(entry);
    this.sendWatched();
    return () => {
      if (this.watched.includes(entry)) this.watched.splice(this.watched.indexOf(entry), 1);
      this.sendWatched();
    };
  }

  /** For a new socket, which starts out watching nothing. */
  resume(): void {
    if (this.watched.length > 0) this.sendWatched();
  }

  sayTyping(thread: Thread): void {
    const typing = { thread: threadKey(thread), at: this.clock.now() };
    if (typing.thread === this.lastTyping.thread && typing.at < this.lastTyping.at + TYPING_REPEAT_MS) return;
    this.lastTyping = typing;
    this.send({ typing: thread });
  }

  hearTyping(thread: Thread, personId: PersonId, after: number): void {
    const forget = (): void => {
      this.typists.value = this.typists.peek().filter((typist) => typist.personId !== personId);
    };
    const earlier = this.typists.peek().find((typist) => typist.personId === personId);
    earlier?.cancel();
    const typist = {
      personId,
      after,
      thread: threadKey(thread),
      cancel: this.clock.after(TYPING_SHOWN_MS, forget),
    };
    this.typists.value = earlier
      ? this.typists.peek().map((each) => (each === earlier ? typist : each))
      : [...this.typists.peek(), typist];
  }

  typingIn(thread: Thread): Typist[] {
    return this.typists.value.filter((typist) => typist.thread === threadKey(thread));
  }

  close(): void {
    this.watched.length = 0;
    this.cancelRepeat?.();
    for (const { cancel } of this.typists.peek()) cancel();
  }

  private sendWatched(): void {
    const watching = this.watched.at(-1)?.thread ?? null;
    this.cancelRepeat?.();
    this.send({ watching });
    if (watching) this.cancelRepeat = this.clock.after(WATCH_REPEAT_MS, () => this.sendWatched());
  }
}
