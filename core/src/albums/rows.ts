import { z } from 'zod';
import { PersonId } from '../ids';
import { Attachment } from '../sync/files';
import { defineKind, type RowOf } from '../sync/row';
import { WebAddress } from '../text';

/** An album has no row of its own: its id is its group's or its event's. */
export interface AlbumRef {
  groupId: string;
  albumId: string;
}

/** A photo or video. In the main space, under its album. Its `sort` is the time at which it was taken. */
export const AlbumItem = defineKind({
  name: 'albumItem',
  schema: z.object({ file: Attachment, addedBy: PersonId, addedAt: z.int() }),
  paged: true,
  files: ['file'],
});
export type AlbumItemRow = RowOf<typeof AlbumItem>;

/**
 * How many items an album holds, so that albums can be listed without loading them. Its id and its parent
 * are the album's, and an empty album has none.
 */
export const AlbumTally = defineKind({ name: 'albumTally', schema: z.object({ count: z.int() }) });

/** Where an album goes on outside the app. Its id and its parent are the album's. */
export const AlbumLink = defineKind({
  name: 'albumLink',
  schema: z.object({ url: WebAddress, addedBy: PersonId }),
});
export type AlbumLinkRow = RowOf<typeof AlbumLink>;
