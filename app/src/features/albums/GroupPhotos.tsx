import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Card } from '../../ui/Card';
import { Chevron, Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import type { OfGroup } from '../groups/useGroups';
import { Album } from './Album';
import { EventAlbumShelf } from './EventAlbums';

export function GroupPhotos({ group: { id: groupId } }: OfGroup): ReactNode {
  const go = useGo();
  return (
    <Album key={groupId} groupId={groupId} albumId={groupId}>
      <Card>
        <Row
          title="Activity"
          detail="Who added and changed what"
          leading={<Tile emblem={{ icon: Activity, hue: 'amber' }} />}
          trailing={<Chevron />}
          onPress={() => go.to('Activity', { groupId })}
        />
      </Card>
      <EventAlbumShelf groupId={groupId} />
    </Album>
  );
}
