import type { Attachment } from '@friends/core/sync/files';
import { SECOND } from '@friends/core/time/durations';

export const NOUNS: Record<Attachment['type'], string> = {
  photo: 'Photo',
  video: 'Video',
  audio: 'Audio',
  voice: 'Voice note',
  file: 'File',
};

/** "HEIC" for "IMG_1.heic". A long name is cut short, in a browser at its end, so this is shown apart. */
export const wordFormat = (name: string): string | undefined => /\.(\w{1,5})$/.exec(name)?.[1]?.toUpperCase();

/** For an album's item that the server found to be something else. */
export const NO_PICTURE = 'Not a picture';

/** "0:07" or "1:02:03" */
export function wordDuration(ms: number): string {
  const seconds = Math.round(ms / SECOND);
  const minutes = Math.floor(seconds / 60);
  const padded = (count: number): string => String(count % 60).padStart(2, '0');
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${padded(minutes)}`}:${padded(seconds)}`;
}

/** "240 kB" or "3.4 MB" */
export function wordBytes(bytes: number): string {
  if (bytes <= 999e3) return `${Math.ceil(bytes / 1e3)} kB`;
  return bytes <= 999e6 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}

export const wordShare = (sent: number, total: number): string =>
  `${Math.floor((100 * sent) / (total || 1))}%`;
