import type { NewAttachment } from '@friends/core/sync/files';
import type { LocalFile, MediaServices } from '../../device/media/services';
import { wordError } from '../../wording/errors';
import { type Preparer, typeOf } from './Preparer';

export type Purpose = 'avatar' | 'cover';
export type NewPicture = NewAttachment & { type: 'photo' };

/** Makes an avatar or a cover, and releases the file. Returns words for what went wrong, if anything did. */
export async function preparePicture(
  preparer: Preparer,
  media: MediaServices,
  file: LocalFile,
  purpose: Purpose,
): Promise<NewPicture | string> {
  try {
    if (typeOf(file) !== 'photo') return 'That isn’t a photo. Choose a JPEG, PNG or HEIC.';
    const prepared = await preparer.prepare(file, purpose === 'avatar' ? 'avatar' : 'standard');
    return prepared.ok ? { ...prepared.value, type: 'photo' } : wordError(prepared.error);
  } finally {
    media.release(file.uri);
  }
}
