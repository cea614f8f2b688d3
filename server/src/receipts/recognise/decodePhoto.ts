import { familyOf, HEAD_BYTES } from '@friends/core/files/formats';
import { fileTypeFromBuffer } from 'file-type';
import type { Image } from 'paddleocr';
import { inspectPhoto, madeReadable, upright, within } from '../../files/prepare/openPhoto';
import { OPAQUE_MIME, Unusable } from '../../files/prepare/Prepared';
import { pixelsOf } from './pixels';

/** Enough for the small print on a metre of receipt. */
const MAX_PIXELS = 8_000_000;

export async function decodePhoto(photo: Buffer): Promise<Image> {
  try {
    const mime = (await fileTypeFromBuffer(photo))?.mime ?? OPAQUE_MIME;
    if (familyOf(mime, photo.subarray(0, HEAD_BYTES)) !== 'photo') throw new Unusable('unsupported_format');
    const metadata = await inspectPhoto(photo, mime);
    const { width, height } = metadata;
    const longSide = Math.round(Math.max(width, height) * Math.sqrt(MAX_PIXELS / (width * height)));
    const picture = upright(await madeReadable(photo, metadata, longSide)).resize(within(longSide));
    return await pixelsOf(picture.flatten({ background: 'white' }).toColourspace('srgb'));
  } catch (error) {
    throw error instanceof Unusable ? error : new Unusable('damaged');
  }
}
