import type { ChatRef } from '@friends/core/chat/readMarkers';
import { signal } from '@preact/signals-core';
import type { Picked, Tray } from './Tray';

const keyOf = ({ groupId, chatId }: ChatRef): string => `${groupId}/${chatId}`;

/** Each chat's tray, so that what was picked for a draft is still there on coming back. */
export class Trays {
  /** By chat, and only those that hold something. */
  readonly filled = signal<ReadonlyMap<string, readonly Picked[]>>(new Map());
  private readonly byChat = new Map<string, Tray>();

  constructor(private readonly makeTray: () => Tray) {}

  of(chat: ChatRef): Tray {
    const key = keyOf(chat);
    return this.byChat.get(key) ?? this.open(key);
  }

  countIn(chat: ChatRef): number {
    return this.filled.value.get(keyOf(chat))?.length ?? 0;
  }

  clear(): void {
    for (const tray of this.byChat.values()) tray.clear();
  }

  private open(key: string): Tray {
    const tray = this.makeTray();
    this.byChat.set(key, tray);
    tray.picked.subscribe((picked) => {
      const filled = new Map(this.filled.peek());
      if (picked.length > 0) this.filled.value = filled.set(key, picked);
      else if (filled.delete(key)) this.filled.value = filled;
    });
    return tray;
  }
}
