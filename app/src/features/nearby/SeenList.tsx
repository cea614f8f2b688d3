import type { SeenFriend } from '@friends/core/nearby/views';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardList } from '../../ui/CardList';
import { Chip } from '../../ui/Chip';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { space } from '../../ui/theme';
import { useMessageFriend } from '../friends/useFriends';
import { useOpenPerson } from '../friends/useOpenPerson';
import { openInMaps } from '../places/openInMaps';
import { useOpenPlace } from '../places/useOpenPlace';
import { SeenRow } from './SeenRow';

export interface FriendChoice {
  friends: readonly SeenFriend[];
  chosen: SeenFriend | undefined;
  onChoose: (personId: string | undefined) => void;
}

const NOBODY = {
  online: {
    title: 'No friends on the map',
    body: 'A friend shows here while they share their location with you, or are checked in somewhere.',
  },
  offline: {
    title: 'Friends show when you’re back online',
    body: 'Where they are is never stored on this device.',
  },
};

export function SeenList({ friends, chosen, onChoose }: FriendChoice): ReactNode {
  const connection = useLive((session) => (session.live.value ? 'online' : session.connection.value), []);
  if (chosen)
    return (
      <>
        <ChosenFriend friend={chosen} />
        <Button variant="secondary" label="Back to everyone" onPress={() => onChoose(undefined)} />
      </>
    );
  if (connection === 'connecting') return <Loading />;
  if (friends.length === 0) return <EmptyState emblems={[]} {...NOBODY[connection]} />;
  return (
    <CardList items={friends}>
      {(friend) => (
        <SeenRow key={friend.person.id} friend={friend} onPress={() => onChoose(friend.person.id)} />
      )}
    </CardList>
  );
}

function ChosenFriend({ friend }: { friend: SeenFriend }): ReactNode {
  const { person, point, place } = friend;
  const message = useMessageFriend();
  const openPerson = useOpenPerson();
  const openPlace = useOpenPlace();
  return (
    <Card>
      <SeenRow friend={friend} onPress={() => openPerson(person.id)} />
      <View style={styles.actions}>
        {point && (
          <Chip
            label="Directions"
            icon={Navigation}
            onPress={() => openInMaps({ name: person.name, point })}
          />
        )}
        {message && <Chip label="Message" icon={MessageCircle} onPress={() => message(person.id)} />}
        {place && <Chip label="Place" about={place.name} icon={MapPin} onPress={() => openPlace(place)} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
