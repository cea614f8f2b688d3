import Trash from 'lucide-react-native/icons/trash';
import type { LocalFile } from '../../device/media/services';
import { useDevice } from '../../session/contexts';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { useMedia } from './MediaProvider';
import { type NewPicture, preparePicture, type Purpose } from './preparePicture';
import { usePhotoSources } from './usePhotoSources';

interface PictureSlot {
  title: string;
  purpose: Purpose;
  isFilled: boolean;
  /** Runs the command, and returns whether it was accepted. Null takes the picture away. */
  set: (picture: NewPicture | null) => boolean;
}

/** Returns a function that offers to choose, take or remove an avatar or a cover. */
export function useChangePicture({ title, purpose, isFilled, set }: PictureSlot): () => void {
  const { media } = useDevice();
  const { preparer } = useMedia();
  const sources = usePhotoSources((file) => void change(file), purpose === 'avatar');
  const show = useDialog();

  async function change(file: LocalFile): Promise<void> {
    const picture = await preparePicture(preparer, media, file, purpose);
    if (typeof picture === 'string') showToast(picture);
    else if (set(picture)) preparer.start(picture);
    else preparer.discard(picture);
  }

  function remove(): void {
    show({
      type: 'confirm',
      title: 'Remove the photo?',
      body: 'It is deleted for everyone.',
      action: { label: 'Remove', onPress: () => set(null) },
    });
  }

  return () =>
    show({
      type: 'menu',
      title,
      actions: [
        ...sources,
        isFilled && { label: 'Remove photo', icon: Trash, isDestructive: true, onPress: remove },
      ],
    });
}
