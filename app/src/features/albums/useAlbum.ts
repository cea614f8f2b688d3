import type { History } from '@friends/client/types';
import type { AlbumItemRow, AlbumRef } from '@friends/core/albums/rows';
import { albumThread, albumTitle, itemCount, itemsOf } from '@friends/core/albums/views';
import { MAX_PAGE_SIZE } from '@friends/core/sync/wire';
import { useCallback } from 'react';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { useGroupsWith } from '../groups/useGroups';

interface AlbumItems {
  /** Those loaded so far, the latest taken first. */
  items: AlbumItemRow[];
  count: number;
  history: History;
  loadOlder: () => void;
}

export function useAlbumItems({ groupId, albumId }: AlbumRef): AlbumItems {
  const session = useSession();
  const loaded = useLive(
    (live) => ({
      items: itemsOf(live.view, { groupId, albumId }),
      count: itemCount(live.view, { groupId, albumId }),
      history: live.history(albumThread({ groupId, albumId })),
    }),
    [albumId, groupId],
  );
  const loadOlder = useCallback(
    () => void session.loadOlder(albumThread({ groupId, albumId }), MAX_PAGE_SIZE),
    [albumId, groupId, session],
  );
  return { ...loaded, loadOlder };
}

/** Undefined unless the album exists, in a group of mine that shows photos. */
export function useAlbumTitle({ groupId, albumId }: AlbumRef): string | undefined {
  const [group] = useGroupsWith('photos', groupId);
  return useLive(({ view }) => group && albumTitle(view, { groupId, albumId }), [albumId, group, groupId]);
}
