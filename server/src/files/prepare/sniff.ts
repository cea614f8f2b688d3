import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { familyOf, HEAD_BYTES } from '@friends/core/files/formats';
import { fileTypeFromFile } from 'file-type';
import { ADTS, BufferSource, Input, MP3 } from 'mediabunny';
import { OPAQUE_MIME, Unusable } from './Prepared';

/** What a file is, by its content alone. */
export async function sniff(
  path: string,
): Promise<{ family: 'photo' | 'recording' | 'other'; mime: string }> {
  const mime = (await fileTypeFromFile(path))?.mime ?? OPAQUE_MIME;
  const head = await buffer(createReadStream(path, { end: HEAD_BYTES - 1 }));
  const family = familyOf(mime, head);
  if (family === 'other' || (await isLookalike(head, mime))) return { family: 'other', mime };
  if (family === 'unsupported') throw new Unusable('unsupported_format');
  return { family, mime };
}

/** The signature of bare MP3 or AAC is so short that a document can have it by chance. */
async function isLookalike(head: Buffer, mime: string): Promise<boolean> {
  if (!mime.startsWith('audio/') || head[0] !== 0xff) return false;
  const input = new Input({ source: new BufferSource(head), formats: [MP3, ADTS] });
  return !(await input.canRead());
}
