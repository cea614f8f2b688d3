const PHOTO = /^image\/(jpeg|a?png|gif|webp|hei[cf]|avif|tiff)$/;
const RECORDING =
  /^(video\/(mp4|quicktime|x-m4v|3gpp2?|webm|matroska)|audio\/(mp4|x-m4a|mpeg|ogg|wav|flac|aac))(;|$)/;
/** Drawings, icons and sounds whose formats have no place for a location. */
const PLACELESS =
  /^(image\/(bmp|x-icon|icns|ktx|vnd\.dwg)|audio\/(midi|amr|vnd\.dolby\.dd-raw|x-(it|s3m|xm)))$/;
const ANY_MEDIA = /^(image|video|audio)\/|^application\/(ogg|mxf|vnd\.ms-asf|vnd\.rn-realmedia)$/;

/** How much of a file's start `familyOf` needs. */
export const HEAD_BYTES = 1024 * 1024;

/** What is `unsupported` may hold a location that the server can't take out, so it is never delivered. */
export type Family = 'photo' | 'recording' | 'other' | 'unsupported';

/** A text may start with "GIF", and UTF-16's opening mark reads as an MP3 frame. */
const isText = (head: Uint8Array): boolean => !head.includes(0) || (head[0] === 0xff && head[1] === 0xfe);

/** `mime` is what the file's signature says, as file-type names it. */
export function familyOf(mime: string, head: Uint8Array): Family {
  if (!ANY_MEDIA.test(mime) || PLACELESS.test(mime) || isText(head)) return 'other';
  if (PHOTO.test(mime)) return 'photo';
  return RECORDING.test(mime) ? 'recording' : 'unsupported';
}
