import type { LocalFile } from '../../device/media/services';
import { useDevice } from '../../session/contexts';
import { showToast } from '../../ui/toast';
import { useMedia } from './MediaProvider';
import { type NewPicture, preparePicture, type Purpose } from './preparePicture';

/** Returns a function that makes a file into a picture, and uploads it if the command in `set` is accepted. */
export function useAttachPicture(
  purpose: Purpose,
  set: (picture: NewPicture) => boolean,
): (file: LocalFile) => Promise<void> {
  const { media } = useDevice();
  const { preparer } = useMedia();
  return async (file) => {
    const picture = await preparePicture(preparer, media, file, purpose);
    if (typeof picture === 'string') showToast(picture);
    else if (set(picture)) preparer.start(picture);
    else preparer.discard(picture);
  };
}
