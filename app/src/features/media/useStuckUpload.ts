import type { Session } from '@friends/client/types';
import { deleteFromAlbum } from '@friends/core/albums/commands';
import { AlbumItem } from '@friends/core/albums/rows';
import type { ApiError } from '@friends/core/api/endpoint';
import type { FileId } from '@friends/core/sync/files';
import { homeOf } from '@friends/core/sync/space';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useSession } from '../../session/contexts';
import { useDialog } from '../../ui/dialogs';
import { wordError } from '../../wording/errors';
import { useMedia } from './MediaProvider';

interface Upload {
  id: FileId;
  posterId?: FileId;
}

/** An album would keep an empty frame. A message stays, since it may say more. */
function takeOutOfAlbum(session: Session, id: FileId): Upload | undefined {
  const item = session.view.all(AlbumItem).find(({ data }) => data.file.id === id);
  if (item)
    session.run(deleteFromAlbum, { groupId: homeOf(item.space), albumId: item.parent, itemIds: [item.id] });
  return item?.data.file;
}

interface StuckUpload {
  giveUp: (upload: Upload) => void;
  /** Says why, and offers to try again or give up. */
  explain: (upload: Upload, failure: ApiError) => void;
}

export function useStuckUpload(): StuckUpload {
  const session = useSession();
  const { preparer } = useMedia();
  const show = useDialog();
  const giveUp = (upload: Upload): void => preparer.discard(takeOutOfAlbum(session, upload.id) ?? upload);
  return {
    giveUp,
    explain: (upload, failure) =>
      show({
        type: 'menu',
        title: wordError(failure),
        actions: [
          { label: 'Try again', icon: RotateCw, onPress: () => session.uploads.retry(upload.id) },
          { label: 'Don’t send', icon: X, isDestructive: true, onPress: () => giveUp(upload) },
        ],
      }),
  };
}
