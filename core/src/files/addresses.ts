import type { AlbumRef } from '../albums/rows';
import type { FileId } from '../sync/files';

/** Only a photo has `thumb` and `view`. Both are upright WebP. */
export const FILE_VERSIONS = ['thumb', 'view', 'original'] as const;
export type FileVersion = (typeof FILE_VERSIONS)[number];

/** With `saveAs`, a browser downloads it under that name. */
export function filePath(id: FileId, version: FileVersion, saveAs?: string): string {
  // Half of a surrogate pair, as left by cutting a name short, can't be encoded.
  const query = saveAs ? `?name=${encodeURIComponent(saveAs.replace(/[\ud800-\udfff]/gu, ''))}` : '';
  return `/api/files/${id}/${version}${query}`;
}

/** A zip of an album's originals. */
export const albumArchivePath = ({ groupId, albumId }: AlbumRef): string =>
  `/api/albums/${groupId}/${albumId}/archive`;
