import { SECOND } from '@friends/core/time/durations';
import { toInstant } from '@friends/core/time/localTime';

type Read = (start: number, length: number) => Promise<Uint8Array>;

/** Cameras write their metadata ahead of the picture. */
const PHOTO_HEAD_BYTES = 512 * 1024;
const VIDEO_TAG_BYTES = 8 * 1024;
const MAX_BOXES = 100;
const MP4_EPOCH = Date.UTC(1904, 0);

const textOf = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);
const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

async function photoTakenAt(read: Read, zone: string): Promise<number | undefined> {
  const { exifTime } = await import('./exifTime');
  const { time, offset = '' } = await exifTime(await read(0, PHOTO_HEAD_BYTES));
  if (!time) return undefined;
  const localTime = time.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
  return toInstant(localTime, /^[+-]\d\d:\d\d$/.test(offset) ? offset : zone);
}

interface Box {
  start: number;
  end: number;
}

/** The content of an MP4 or QuickTime box. It reads only headers, since a video may be gigabytes. */
async function findBox(read: Read, within: Box, type: string): Promise<Box | undefined> {
  let at = within.start;
  for (let seen = 0; seen < MAX_BOXES && at < within.end; seen++) {
    const header = await read(at, 16);
    const isLong = viewOf(header).getUint32(0) === 1;
    const size = isLong ? Number(viewOf(header).getBigUint64(8)) : viewOf(header).getUint32(0);
    const end = size === 0 ? within.end : at + size;
    if (textOf(header.subarray(4, 8)) === type) return { start: at + (isLong ? 16 : 8), end };
    at = end;
  }
  return undefined;
}

async function videoTakenAt(read: Read): Promise<number | undefined> {
  const movie = await findBox(read, { start: 0, end: Infinity }, 'moov');
  if (!movie) return undefined;

  // Apple keeps the time of filming in a tag, and sets the header's time anew at each export.
  const tags = await findBox(read, movie, 'meta');
  const tagText = tags && textOf(await read(tags.start, Math.min(tags.end - tags.start, VIDEO_TAG_BYTES)));
  const [, time, offset] = /(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)([+-]\d\d:?\d\d)/.exec(tagText ?? '') ?? [];
  if (time && offset) return toInstant(time, offset);

  const header = await findBox(read, movie, 'mvhd');
  if (!header) return undefined;
  const fields = viewOf(await read(header.start, 12));
  const seconds = fields.getUint8(0) === 1 ? Number(fields.getBigUint64(4)) : fields.getUint32(4);
  return seconds === 0 ? undefined : MP4_EPOCH + seconds * SECOND;
}

/** Undefined if the file doesn't say, or says nonsense. A time without an offset is read in `zone`. */
export function takenAtOf(type: 'photo' | 'video', read: Read, zone: string): Promise<number | undefined> {
  return (type === 'photo' ? photoTakenAt(read, zone) : videoTakenAt(read)).catch(() => undefined);
}
