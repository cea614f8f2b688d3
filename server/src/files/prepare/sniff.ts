import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { ADTS, BufferSource, Input, MP3 } from 'mediabunny';
import { OPAQUE_MIME, Unusable } from './Prepared';

const PHOTO = /^image\/(jpeg|a?png|gif|webp|hei[cf]|avif|tiff)$/;
const RECORDING =
  /^(video\/(mp4|quicktime|x-m4v|3gpp2?|webm|matroska)|audio\/(mp4|x-m4a|mpeg|ogg|wav|flac|aac))(;|$)/;
/** Drawings, icons and sounds whose formats have no place for a location. */
const PLACELESS =
  /^(image\/(bmp|x-icon|icns|ktx|vnd\.dwg)|audio\/(midi|amr|vnd\.dolby\.dd-raw|x-(it|s3m|xm)))$/;
const ANY_MEDIA = /^(image|video|audio)\/|^application\/(ogg|mxf|vnd\.ms-asf|vnd\.rn-realmedia)$/;

/** What a file is, by its content alone. */
export async function sniff(
  path: string,
): Promise<{ family: 'photo' | 'recording' | 'other'; mime: string }> {
  const mime = (await fileTypeFromFile(path))?.mime ?? OPAQUE_MIME;
  if (!ANY_MEDIA.test(mime) || PLACELESS.test(mime) || (await isLookalike(path, mime)))
    return { family: 'other', mime };
  if (PHOTO.test(mime)) return { family: 'photo', mime };
  if (RECORDING.test(mime)) return { family: 'recording', mime };
  throw new Unusable('unsupported_format');
}

/** Some signatures are so short that a document can have one by chance. */
async function isLookalike(path: string, mime: string): Promise<boolean> {
  const head = await buffer(createReadStream(path, { end: 1024 * 1024 }));
  // A text may start with "GIF", and UTF-16's opening mark reads as an MP3 frame.
  if (!head.includes(0) || head.readUInt16LE() === 0xfeff) return true;
  if (!mime.startsWith('audio/') || head[0] !== 0xff) return false;
  const input = new Input({ source: new BufferSource(head), formats: [MP3, ADTS] });
  return !(await input.canRead());
}
