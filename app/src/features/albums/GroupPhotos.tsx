import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import type { OfGroup } from '../groups/useGroups';
import { Album } from './Album';
import { EventAlbumShelf } from './EventAlbums';

export function GroupPhotos({ group: { id: groupId } }: OfGroup): ReactNode {
  const go = useGo();
  return (
    <Album
      key={groupId}
      groupId={groupId}
      albumId={groupId}
      action={{ label: 'Activity', icon: Activity, onPress: () => go.to('Activity', { groupId }) }}
    >
      <EventAlbumShelf groupId={groupId} />
    </Album>
  );
}
