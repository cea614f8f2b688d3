import { MAX_PHOTO_PIXELS } from '@friends/core/files/limits';
import sharp, { type Metadata, type ResizeOptions, type Sharp } from 'sharp';
import { Unusable } from './Prepared';
import { withColourProfile } from './strip/png';

// Nothing is read twice, and nothing should outlive its file.
sharp.cache(false);

export const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

// Many cameras' files draw a warning, and show well all the same.
export const upright = (picture: Buffer, animated = false): Sharp =>
  sharp(picture, { animated, autoOrient: true, failOn: 'truncated', limitInputPixels: MAX_PHOTO_PIXELS });

/** Decodes no pixels, and refuses a photo that has too many. */
export async function inspectPhoto(photo: Buffer, mime: string): Promise<Metadata & { frames: number }> {
  // A phone's HEIC has more tiles than libheif allows by default.
  const metadata = await sharp(photo, {
    limitInputPixels: false,
    unlimited: mime.includes('/hei'),
  }).metadata();
  const frames = metadata.format === 'gif' || metadata.format === 'webp' ? (metadata.pages ?? 1) : 1;
  if (metadata.width * metadata.height * frames > MAX_PHOTO_PIXELS) throw new Unusable('too_many_pixels');
  return { ...metadata, frames };
}

/** sharp has no HEVC decoder, so a HEIC becomes an upright PNG of at most `longSide`. Others stay as they are. */
export async function madeReadable(photo: Buffer, metadata: Metadata, longSide: number): Promise<Buffer> {
  const { compression, pagePrimary = 0, icc } = metadata;
  if (compression !== 'hevc') return photo;
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: photo });
  try {
    const decoded = await images[pagePrimary]?.decode();
    if (!decoded) throw new Unusable('damaged');
    const { data, width, height } = decoded;
    const png = await sharp(data, { raw: { width, height, channels: 4 } })
      .resize(within(longSide))
      .png({ compressionLevel: 0 })
      .toBuffer();
    return icc ? withColourProfile(png, icc) : png;
  } finally {
    images.dispose();
  }
}
