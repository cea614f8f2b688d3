import { itemCount } from '@friends/core/albums/views';
import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useGroup } from '../groups/useGroups';
import { Album } from './Album';
import { useAlbumTitle } from './useAlbum';
import { countedItems } from './wording';

export function AlbumScreen({ route }: ScreenProps<'Album'>): ReactNode {
  const { groupId, albumId } = route.params;
  const go = useGo();
  const group = useGroup(groupId);
  const title = useAlbumTitle(route.params);
  const count = useLive(
    ({ view }) => countedItems(itemCount(view, { groupId, albumId })),
    [albumId, groupId],
  );
  if (!title) return <Missing what="album" groupId={groupId} tool="photos" />;
  return (
    <Screen
      holdsList
      header={
        <Header
          title={title}
          subtitle={albumId === groupId ? count : `${group?.data.name} · ${count}`}
          onBack={go.back}
        />
      }
    >
      <Album key={albumId} groupId={groupId} albumId={albumId} />
    </Screen>
  );
}
