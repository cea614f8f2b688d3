export const MEGABYTE = 1_000_000;
const GIGABYTE = 1000 * MEGABYTE;

/** Any one file, video or recording. */
export const MAX_FILE_BYTES = 2 * GIGABYTE;
/** Lower, since a picture is held in memory whole. */
export const MAX_PHOTO_BYTES = 100 * MEGABYTE;
/** An animation's frames count together. Just above a 200-megapixel phone camera. */
export const MAX_PHOTO_PIXELS = 210_000_000;

export const THUMB_SHORT_SIDE = 400;
export const VIEW_LONG_SIDE = 2048;

/** Files above this take their turns apart, so that a video does not hold up photos. */
export const LARGE_FILE_BYTES = 10 * MEGABYTE;
