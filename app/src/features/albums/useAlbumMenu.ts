import { linkAlbum } from '@friends/core/albums/commands';
import { PastedLink } from '@friends/core/albums/pastedLink';
import type { AlbumRef } from '@friends/core/albums/rows';
import { itemCount, linkOf, mayRemove } from '@friends/core/albums/views';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useSession } from '../../session/contexts';
import { useRun, useSave } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { useAddToAlbum } from './useAddToAlbum';
import { useSaveAlbum } from './useSaveAlbum';

export function useAlbumMenu(album: AlbumRef): () => void {
  const { view, personId } = useSession();
  const run = useRun();
  const save = useSave();
  const show = useDialog();
  const add = useAddToAlbum(album);
  const saveAlbum = useSaveAlbum(album);

  function askForLink(initial?: string): void {
    show({
      type: 'prompt',
      title: 'Link an outside album',
      label: 'Link from Google Photos, iCloud or elsewhere',
      initial,
      input: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
      schema: PastedLink,
      submitLabel: 'Save',
      onSubmit: (url) => save(linkAlbum, { ...album, url }),
    });
  }

  function unlink(url: string): void {
    if (run(linkAlbum, { ...album, url: null }))
      showToast('Link removed', () => run(linkAlbum, { ...album, url }));
  }

  return () => {
    const link = linkOf(view, album);
    const url = link?.data.url;
    const mayLink = !link || mayRemove(view, link, personId);
    show({
      type: 'menu',
      title: 'Album',
      actions: [
        { label: 'Take a photo', icon: Camera, onPress: () => add('camera') },
        { label: 'Add in original quality', icon: ImagePlus, onPress: () => add('library', 'original') },
        itemCount(view, album) > 0 && { label: 'Save all', icon: Download, onPress: () => void saveAlbum() },
        mayLink && {
          label: url ? 'Change the link' : 'Link an outside album',
          icon: Link,
          onPress: () => askForLink(url),
        },
        mayLink &&
          url !== undefined && {
            label: 'Remove the link',
            icon: Unlink,
            isDestructive: true,
            onPress: () => unlink(url),
          },
      ],
    });
  };
}
