import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/useGo';
import { Avatar } from '../../../ui/Avatar';
import { useDialog } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { guardianNames, type Managed } from './useManaged';
import { useManagedActions } from './useManagedActions';

export function ManagedRow({ groupId, person }: { groupId: string; person: Managed }): ReactNode {
  const go = useGo();
  const show = useDialog();
  const actionsFor = useManagedActions(groupId);
  return (
    <Row
      title={person.name}
      detail={person.type === 'child' ? `Child · ${guardianNames(person)}` : 'Not joined yet'}
      leading={<Avatar person={person} />}
      onPress={() => go.to('Person', { personId: person.id })}
      controls={
        person.mayManage && (
          <IconButton
            label={`Options for ${person.name}`}
            icon={Ellipsis}
            onPress={() => show({ type: 'menu', title: person.name, actions: actionsFor(person) })}
          />
        )
      }
    />
  );
}
