import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES, THUMB_SHORT_SIDE, VIEW_LONG_SIDE } from '@friends/core/files/limits';
import sharp, { type Metadata } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { isoOf, plainExif, readCameraTime } from './exif';
import { inspectPhoto, madeReadable, upright, within } from './openPhoto';
import { type Findings, type Task, Unusable } from './Prepared';
import { stripGif } from './strip/gif';
import { stripHeif } from './strip/heif';
import { stripJpeg } from './strip/jpeg';
import { stripPng } from './strip/png';
import { stripWebp } from './strip/webp';

export async function preparePhoto({ source, folder }: Task, mime: string): Promise<Findings> {
  if ((await stat(source)).size > MAX_PHOTO_BYTES) throw new Unusable('too_large');
  const given = await readFile(source);
  const metadata = await inspectPhoto(given, mime);

  const time = await readCameraTime(metadata.format === 'tiff' ? given : metadata.exif);
  const original = await strip(given, metadata, await plainExif(metadata.orientation ?? 1, time));
  // Made from the stripped file, which shows that it still opens.
  const readable = await madeReadable(original, metadata, VIEW_LONG_SIDE);
  const { width, height } = metadata.autoOrient;
  const thumbSide = Math.round((THUMB_SHORT_SIDE * Math.max(width, height)) / Math.min(width, height));
  const view = await upright(readable, metadata.frames > 1)
    .resize(within(VIEW_LONG_SIDE))
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
  const thumb = await sharp(view).resize(within(thumbSide)).webp({ quality: 72 }).toBuffer();
  for (const [version, bytes] of Object.entries({ original, view, thumb }))
    await writeFile(join(folder, version), bytes);

  return {
    facts: { type: 'photo', width, height, thumbhash: await thumbhashOf(thumb) },
    mimes: { original: mime, view: 'image/webp', thumb: 'image/webp' },
    takenAt: time && isoOf(time),
  };
}

/** Each keeps only the parts that it knows to be picture, so that no maker's own block slips through. */
async function strip(given: Buffer, { format, depth, subifds }: Metadata, exif: Buffer): Promise<Buffer> {
  if (format === 'jpeg') return stripJpeg(given, exif);
  if (format === 'png') return stripPng(given, exif);
  if (format === 'webp') return stripWebp(given, exif);
  if (format === 'heif') return stripHeif(given, exif);
  if (format === 'gif') return stripGif(given);
  // A camera's raw file can pass for a TIFF, of which only the preview would be kept.
  if (format !== 'tiff' || subifds) throw new Unusable('unsupported_format');
  // A TIFF's tags and pixels are interwoven, so it is written anew, without loss.
  const pages = upright(given, true).keepIccProfile();
  return (depth === 'ushort' ? pages.toColourspace('rgb16') : pages)
    .tiff({ compression: 'deflate' })
    .toBuffer();
}

async function thumbhashOf(thumb: Buffer): Promise<string> {
  const { data, info } = await sharp(thumb)
    .resize(within(100))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
