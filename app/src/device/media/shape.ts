import type { Shape, Size } from './services';

export const JPEG_QUALITY = 0.82;

/** ThumbHash takes no larger picture. */
export const THUMBHASH_SHAPE: Shape = { maxSide: 100 };

interface Cut {
  /** The part of the picture to keep. */
  crop: Size & { originX: number; originY: number };
  /** What that part is scaled to. Never larger than it was. */
  size: Size;
}

export function cutFor(picture: Size, { maxSide, maxPixels = Infinity, isSquare }: Shape): Cut {
  const side = Math.min(picture.width, picture.height);
  const { width, height } = isSquare ? { width: side, height: side } : picture;
  const scale = Math.min(1, maxSide / Math.max(width, height), Math.sqrt(maxPixels / (width * height)));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  return {
    crop: {
      originX: Math.floor((picture.width - width) / 2),
      originY: Math.floor((picture.height - height) / 2),
      width,
      height,
    },
    size: { width: scaled(width), height: scaled(height) },
  };
}
