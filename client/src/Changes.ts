import { getOrCreate } from '@friends/core/collections';
import type { SpaceId } from '@friends/core/sync/space';
import { type Signal, signal } from '@preact/signals-core';

/** Lets a `computed` or `effect` follow the rows of one kind, in one space or in all. */
export class Changes {
  private readonly versions = new Map<string, Signal<number>>();

  follow(kind: string, space: SpaceId | '' = ''): number {
    return getOrCreate(this.versions, kind + space, () => signal(0)).value;
  }

  announce(kind: string, space: SpaceId): void {
    for (const version of [this.versions.get(kind), this.versions.get(kind + space)])
      if (version) version.value = version.peek() + 1;
  }

  announceAll(): void {
    for (const version of this.versions.values()) version.value = version.peek() + 1;
  }
}
