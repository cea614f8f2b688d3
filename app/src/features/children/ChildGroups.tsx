import { addChildToGroup } from '@friends/core/children/commands';
import { childAsPerson } from '@friends/core/children/views';
import { sharedGroups } from '@friends/core/friends/views';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Chevron, Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Tile } from '../../ui/Tile';
import { GroupTile } from '../groups/GroupTile';
import { useTakeOut } from '../groups/managed/useTakeOut';
import { useGroups } from '../groups/useGroups';
import type { OfChild } from './useChildren';

/** Each of my groups, to add the child to or take it out of. */
export function ChildGroups({ child }: OfChild): ReactNode {
  const go = useGo();
  const run = useRun();
  const takeOut = useTakeOut();
  const groups = useGroups();
  const { personId: childId, name } = child.data;
  const joined = useLive(({ view, personId }) => sharedGroups(view, personId, childId), [childId]);
  return (
    <Section title="Groups">
      <Card>
        {groups.map((group) => {
          const { id: groupId, data } = group;
          const isIn = joined.some(({ id }) => id === groupId);
          return (
            <Row
              key={groupId}
              title={data.name}
              detail={isIn ? 'In this group' : 'Not added'}
              leading={<GroupTile group={group} />}
              controls={
                isIn ? (
                  <Chip
                    label="Take out"
                    about={`of ${data.name}`}
                    onPress={() => takeOut(groupId, childAsPerson(child))}
                  />
                ) : (
                  <Chip
                    label="Add"
                    about={`to ${data.name}`}
                    icon={Plus}
                    onPress={() => run(addChildToGroup, { groupId, childId })}
                  />
                )
              }
            />
          );
        })}
        {groups.length === 0 && (
          <Row
            title="Create a group"
            detail={`Then you can add ${name} to it`}
            leading={<Tile emblem={{ icon: Plus, hue: 'green' }} />}
            trailing={<Chevron />}
            onPress={() => go.to('NewGroup')}
          />
        )}
      </Card>
    </Section>
  );
}
