import { EXIF_HEADER } from '../exif';

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const JFIF = 0xe0;
const EXIF = 0xe1;
const JFIF_BYTES_WITHOUT_THUMBNAIL = 18;
/** The application segments that say how to read the colours, by how they begin. */
const COLOUR_SEGMENTS: Record<number, string> = { 0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe' };

/** A stuffed zero, padding or a restart: within a scan they are part of it, and none has a length. */
const standsAlone = (marker = 0): boolean =>
  marker <= 1 || marker === 0xff || (marker >= 0xd0 && marker <= 0xd8);

function nextMarker(jpeg: Buffer, from: number): number {
  let at = jpeg.indexOf(0xff, from);
  while (at >= 0 && standsAlone(jpeg[at + 1])) at = jpeg.indexOf(0xff, at + 1);
  return at < 0 ? jpeg.length : at;
}

/** Also drops what follows the picture, such as a motion photo's video. */
export function stripJpeg(jpeg: Buffer, exif: Buffer): Buffer {
  let jfif: Buffer = Buffer.alloc(0);
  const picture = Buffer.alloc(jpeg.length);
  let length = 0;
  for (let at = nextMarker(jpeg, 2); at < jpeg.length && jpeg[at + 1] !== END_OF_IMAGE;) {
    const marker = jpeg.readUInt8(at + 1);
    const end = at + 2 + jpeg.readUInt16BE(at + 2);
    const next = nextMarker(jpeg, end);
    const opening = COLOUR_SEGMENTS[marker];
    const isColour = opening && jpeg.toString('latin1', at + 4, at + 4 + opening.length) === opening;
    if (marker === JFIF && end - at === JFIF_BYTES_WITHOUT_THUMBNAIL) jfif = jpeg.subarray(at, end);
    else if ((marker >= 0xc0 && marker < JFIF) || isColour)
      length += jpeg.copy(picture, length, at, marker === START_OF_SCAN ? next : end);
    at = next;
  }

  const exifMarker = Buffer.of(0xff, EXIF, 0, 0);
  exifMarker.writeUInt16BE(2 + EXIF_HEADER.length + exif.length, 2);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    jfif,
    exifMarker,
    EXIF_HEADER,
    exif,
    picture.subarray(0, length),
    Buffer.of(0xff, END_OF_IMAGE),
  ]);
}
