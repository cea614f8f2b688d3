import { eventOf } from '../events/rows';
import { isAdmin } from '../groups/access';
import { groupOf } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Row, Thread } from '../sync/row';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import {
  AlbumItem,
  type AlbumItemRow,
  AlbumLink,
  type AlbumLinkRow,
  type AlbumRef,
  AlbumTally,
} from './rows';

export function albumThread({ groupId, albumId }: AlbumRef): Thread {
  return { space: mainSpace(groupId), kind: AlbumItem.name, parent: albumId };
}

/** Its group's name or its event's title. Undefined if there is no such album. */
export function albumTitle(reader: Reader, { groupId, albumId }: AlbumRef): string | undefined {
  return albumId === groupId
    ? groupOf(reader, groupId)?.data.name
    : eventOf(reader, groupId, albumId)?.data.title;
}

/** Those that the device has loaded, the latest taken first. */
export function itemsOf(reader: Reader, { groupId, albumId }: AlbumRef): AlbumItemRow[] {
  return reader.list(AlbumItem, mainSpace(groupId), albumId).reverse();
}

/** Loaded or not. */
export function itemCount(reader: Reader, { groupId, albumId }: AlbumRef): number {
  return reader.get(AlbumTally, mainSpace(groupId), albumId)?.data.count ?? 0;
}

export interface EventAlbum extends AlbumRef {
  title: string;
  count: number;
}

/** Those that hold something, the latest event first. */
export function eventAlbums(reader: Reader, groupId: string): EventAlbum[] {
  return reader
    .list(AlbumTally, mainSpace(groupId))
    .flatMap(({ id }) => eventOf(reader, groupId, id) ?? [])
    .sort((a, b) => b.data.time.start.localeCompare(a.data.time.start))
    .map(({ id: albumId, data }) => ({
      groupId,
      albumId,
      title: data.title,
      count: itemCount(reader, { groupId, albumId }),
    }));
}

export function linkOf(reader: Reader, { groupId, albumId }: AlbumRef): AlbumLinkRow | undefined {
  return reader.get(AlbumLink, mainSpace(groupId), albumId);
}

/** An item or the link: whoever added it, and the admins. */
export function mayRemove(
  reader: Reader,
  { space, data }: Row<{ addedBy: PersonId }>,
  personId: PersonId,
): boolean {
  return data.addedBy === personId || isAdmin(reader, homeOf(space), personId);
}
