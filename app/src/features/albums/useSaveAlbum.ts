import type { AlbumRef } from '@friends/core/albums/rows';
import { albumThread, albumTitle, itemsOf } from '@friends/core/albums/views';
import { albumArchivePath } from '@friends/core/files/addresses';
import { MAX_PAGE_SIZE } from '@friends/core/sync/wire';
import { useDevice, useSession } from '../../session/contexts';
import { showToast } from '../../ui/toast';
import { SAVING_NEEDS_SERVER, useSaveFiles } from '../media/useSaveFiles';

/** Returns a function that saves the whole album: to a phone's library, or else as one zip. */
export function useSaveAlbum(album: AlbumRef): () => Promise<void> {
  const session = useSession();
  const { media } = useDevice();
  const save = useSaveFiles();

  return async () => {
    if (session.connection.value === 'offline') return showToast(SAVING_NEEDS_SERVER);
    if (!media.hasLibrary) {
      const name = `${albumTitle(session.view, album)}.zip`;
      return media.save({ ...session.sourceOf(albumArchivePath(album)), name, isForLibrary: false });
    }

    const thread = albumThread(album);
    do await session.loadOlder(thread, MAX_PAGE_SIZE);
    while (!['complete', 'failed'].includes(session.history(thread)));
    if (session.history(thread) === 'failed') showToast(SAVING_NEEDS_SERVER);
    else
      save(
        itemsOf(session.view, album)
          .map(({ data }) => data.file)
          .reverse(),
      );
  };
}
