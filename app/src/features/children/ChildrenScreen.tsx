import { childAsPerson } from '@friends/core/children/views';
import { sharedGroups } from '@friends/core/friends/views';
import { listed } from '@friends/core/words';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Chevron, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { CHILDREN } from './emblems';
import { type OfChild, useChildren } from './useChildren';

export function ChildrenScreen(): ReactNode {
  const go = useGo();
  const children = useChildren();
  const add = <Button label="Add a child" icon={Plus} onPress={() => go.to('NewChild')} />;
  return (
    <Screen header={<Header title="Children" onBack={go.back} />} footer={children.length > 0 && add}>
      {children.length > 0 ? (
        <Card>
          {children.map((child) => (
            <ListedChild key={child.id} child={child} />
          ))}
        </Card>
      ) : (
        <EmptyState
          emblems={[CHILDREN]}
          title="Bring the kids along"
          body="A child needs no account or phone. Add them to your groups, and answer for them."
        >
          {add}
        </EmptyState>
      )}
    </Screen>
  );
}

function ListedChild({ child }: OfChild): ReactNode {
  const go = useGo();
  const { personId: childId, name } = child.data;
  const groups = useLive(({ view, personId }) => sharedGroups(view, personId, childId), [childId]);
  return (
    <Row
      title={name}
      detail={listed(groups.map(({ data }) => data.name)) || 'In none of your groups yet'}
      leading={<Avatar person={childAsPerson(child)} />}
      trailing={<Chevron />}
      onPress={() => go.to('Child', { childId })}
    />
  );
}
