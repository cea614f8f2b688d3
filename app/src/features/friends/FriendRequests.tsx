import { ListSection } from '../../ui/ListSection';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { type OfPerson, PersonLink } from './PersonLink';
import { useFriends } from './useFriends';
import { useFriendship } from './useFriendship';

/** Nothing unless someone waits for my answer. */
export function FriendRequests(): ReactNode {
  return (
    <ListSection title="Friend requests" items={useFriends('askedMe')}>
      {(person) => <Request key={person.id} person={person} />}
    </ListSection>
  );
}

function Request({ person }: OfPerson): ReactNode {
  const { accept, decline } = useFriendship(person);
  return (
    <PersonLink
      person={person}
      controls={
        <>
          <IconButton label={`Decline ${person.name}`} icon={X} onPress={decline} />
          <Chip label="Accept" about={person.name} onPress={accept} />
        </>
      }
    />
  );
}
