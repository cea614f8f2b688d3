import type { Uploads } from '@friends/client/types';
import type { ApiError } from '@friends/core/api/endpoint';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, VIEW_LONG_SIDE } from '@friends/core/files/limits';
import type { NewAttachment } from '@friends/core/sync/files';
import pLimit from 'p-limit';
import type { LocalFile, Shape } from '../../device/media/services';
import type { DeviceServices } from '../../device/services';
import { wordError } from '../../wording/errors';
import { sniff } from './sniff';
import { takenAtOf } from './takenAt';

const SHAPES = {
  standard: { maxSide: VIEW_LONG_SIDE },
  avatar: { maxSide: 640, isSquare: true },
  // A long one must stay wide enough to read.
  receipt: { maxSide: 8192, maxPixels: 4_000_000 },
  // Shrunk only to learn its size and placeholder.
  original: { maxSide: 100 },
} satisfies Record<string, Shape>;
export type Quality = keyof typeof SHAPES;

const POSTER: Shape = { maxSide: 1280 };
const MAX_NAME_CHARACTERS = 120;

const UNSUPPORTED =
  'This format can’t be sent, since its location can’t be removed. Save it as JPEG, MP4 or MP3, or zip it.';

type Prepared = { ok: true; value: NewAttachment } | { ok: false; reason: string };

const refusalFor = (error: ApiError): Prepared => ({ ok: false, reason: wordError(error) });

type Description = Omit<NewAttachment, 'id' | 'bytes'>;

/** What a file claims to be. A drawing such as an SVG counts as a file, since it could run script. */
export function typeOf({ name, mimeType }: LocalFile): 'photo' | 'video' | 'audio' | 'file' {
  // Windows and Linux give HEIC no type.
  if (/^image\/(jpeg|png|gif|webp|avif|hei[cf])$/.test(mimeType) || /\.hei[cf]$/i.test(name)) return 'photo';
  if (mimeType.startsWith('video/')) return 'video';
  return mimeType.startsWith('audio/') ? 'audio' : 'file';
}

/** Turns picked files into attachments whose bytes the upload queue holds. */
export class Preparer {
  /** Bounds how many photos are decoded in memory at once. */
  private readonly inTurn = pLimit(2);

  constructor(
    private readonly device: Pick<DeviceServices, 'media' | 'locale'>,
    private readonly uploads: Uploads,
  ) {}

  /** What it returns must be given to `start` or `discard`. The file stays the caller's to release. */
  prepare(file: LocalFile, quality: Quality): Promise<Prepared> {
    return this.inTurn(() => (typeOf(file) === 'photo' ? this.photo(file, quality) : this.unchanged(file)));
  }

  /** Ask the picked file: a resized one no longer says. */
  takenAt(file: LocalFile): Promise<number | undefined> {
    const { media, locale } = this.device;
    const type = typeOf(file) === 'video' ? 'video' : 'photo';
    return takenAtOf(type, (start, length) => media.read(file.uri, start, length), locale.zone());
  }

  /** Once a command that names it was accepted. */
  start({ id, name, posterId }: NewAttachment): void {
    if (posterId) this.uploads.start(posterId, `Preview of ${name}.jpg`);
    this.uploads.start(id, name);
  }

  discard({ id, posterId }: Pick<NewAttachment, 'id' | 'posterId'>): void {
    if (posterId) this.uploads.cancel(posterId);
    this.uploads.cancel(id);
  }

  private async photo(file: LocalFile, quality: Quality): Promise<Prepared> {
    const { media } = this.device;
    const { uri, name, mimeType } = file;
    const still = await media.shrink(uri, SHAPES[quality]).catch(() => undefined);
    // The server can read more formats than this device, and fills in the rest.
    if (!still) return this.unchanged(file);

    const { width, height, thumbhash, original } = still;
    // JPEG would lose their motion or transparency.
    const isBetterAsItIs =
      mimeType === 'image/gif' || (/png|webp/.test(mimeType) && width === original.width);
    const kept =
      quality === 'original' || (quality === 'standard' && isBetterAsItIs)
        ? this.keep(uri, { type: 'photo', name, thumbhash, ...original })
        : this.keep(still.uri, {
            type: 'photo',
            name: name.replace(/(\.\w+)?$/, '.jpg'),
            thumbhash,
            width,
            height,
          });
    return kept.finally(() => media.release(still.uri));
  }

  /** For what this device has not decoded. What is only named like a photo or video goes as a file. */
  private async unchanged(file: LocalFile): Promise<Prepared> {
    const { uri, name } = file;
    const family = await sniff(this.device.media, uri);
    if (family === 'unsupported') return { ok: false, reason: UNSUPPORTED };
    const kept = await this.keep(uri, { type: family === 'other' ? 'file' : typeOf(file), name });
    return kept.ok && typeOf(file) === 'video'
      ? { ok: true, value: await this.withPoster(uri, kept.value) }
      : kept;
  }

  private async withPoster(uri: string, video: NewAttachment): Promise<NewAttachment> {
    const { media } = this.device;
    const still = await media.posterOf(uri, POSTER).catch(() => undefined);
    if (!still) return video;

    const poster = await this.uploads.keep(still.uri);
    media.release(still.uri);
    const { original, thumbhash, durationMs } = still;
    const posterId = poster.ok ? poster.value.id : undefined;
    return { ...video, ...original, type: 'video', thumbhash, durationMs, posterId };
  }

  private async keep(uri: string, description: Description): Promise<Prepared> {
    const kept = await this.uploads.keep(uri);
    if (!kept.ok) return refusalFor(kept.error);
    const { type, width = 0, height = 0 } = description;
    if (type === 'photo' && (kept.value.bytes > MAX_PHOTO_BYTES || width * height > MAX_PHOTO_PIXELS)) {
      this.discard(kept.value);
      return refusalFor('too_large');
    }
    // From the end, so that the extension stays.
    const name = Array.from(description.name).slice(-MAX_NAME_CHARACTERS).join('');
    return { ok: true, value: { ...description, name, ...kept.value } };
  }
}
