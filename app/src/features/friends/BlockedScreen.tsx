import { blockedBy } from '@friends/core/friends/views';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { CardList } from '../../ui/CardList';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BLOCKED } from './emblems';
import { type OfPerson, PersonLink } from './PersonLink';
import { useFriendship } from './useFriendship';

export function BlockedScreen(): ReactNode {
  const go = useGo();
  const people = useLive(({ view, personId }) => blockedBy(view, personId), []);
  return (
    <Screen header={<Header title="Blocked people" onBack={go.back} />}>
      {people.length > 0 ? (
        <>
          <Text color="muted">
            They can’t message you, find you, see your profile or ask to be friends. They aren’t told.
          </Text>
          <CardList items={people}>{(person) => <BlockedRow key={person.id} person={person} />}</CardList>
        </>
      ) : (
        <EmptyState
          emblems={[BLOCKED]}
          title="You haven’t blocked anyone"
          body="To block someone, tap their name or picture and choose Block. They aren’t told."
        />
      )}
    </Screen>
  );
}

function BlockedRow({ person }: OfPerson): ReactNode {
  const { unblock } = useFriendship(person);
  return (
    <PersonLink person={person} controls={<Chip label="Unblock" about={person.name} onPress={unblock} />} />
  );
}
