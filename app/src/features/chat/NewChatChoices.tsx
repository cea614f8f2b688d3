import { ListSection } from '../../ui/ListSection';
import type { GroupRow } from '@friends/core/groups/rows';
import type { PersonId } from '@friends/core/ids';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFriends } from '../friends/useFriends';
import { useNameFilter } from '../friends/useNameFilter';
import { GroupTile } from '../groups/GroupTile';

interface NewChatChoicesProps {
  groups: readonly GroupRow[];
  onFriend: (personId: PersonId) => void;
  onGroup: (group: GroupRow) => void;
}

export function NewChatChoices({ groups, onFriend, onGroup }: NewChatChoicesProps): ReactNode {
  const { field, found } = useNameFilter(useFriends());
  return (
    <>
      {field}
      <ListSection title="With a friend" items={found}>
        {(person) => (
          <Row
            key={person.id}
            title={person.name}
            leading={<Avatar person={person} />}
            onPress={() => onFriend(person.id)}
          />
        )}
      </ListSection>
      {groups.length > 0 && (
        <Section title="In a group">
          <Card>
            {groups.map((group) => (
              <Row
                key={group.id}
                title={group.data.name}
                leading={<GroupTile group={group} />}
                onPress={() => onGroup(group)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
