import { addChildToGroup } from '@friends/core/children/commands';
import { myChildren } from '@friends/core/children/rows';
import { mayInvite } from '@friends/core/groups/access';
import { addPlaceholder } from '@friends/core/groups/placeholders';
import { isPresent, memberOf } from '@friends/core/groups/rows';
import { PersonId } from '@friends/core/ids';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useGo } from '../../../navigation/useGo';
import { useClient, useSession } from '../../../session/contexts';
import { useRun, useSave } from '../../../session/useRun';
import type { Action } from '../../../ui/Button';
import { useDialog } from '../../../ui/dialogs';
import { CHILDREN } from '../../children/emblems';
import { NAME_PROMPT } from './namePrompt';

export function useAddByName(groupId: string, onAdded?: (personId: PersonId) => void): Required<Action> {
  const client = useClient();
  const save = useSave();
  const show = useDialog();
  const label = 'Add someone by name';
  return {
    label,
    icon: UserPen,
    onPress: () =>
      show({
        ...NAME_PROMPT,
        title: label,
        submitLabel: 'Add',
        onSubmit(name) {
          const personId = PersonId.parse(client.newId());
          return save(addPlaceholder, { groupId, personId, name }) ?? onAdded?.(personId);
        },
      }),
  };
}

/** Returns a function that offers each way in which I may add someone to a group. */
export function useAddPeople(groupId: string): () => void {
  const { view, personId: me } = useSession();
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const addByName = useAddByName(groupId);
  return () => {
    const children = myChildren(view, me);
    show({
      type: 'menu',
      title: 'Add people',
      actions: [
        mayInvite(view, groupId, me) && {
          label: 'Invite with a link',
          icon: Link,
          onPress: () => go.to('Invite', { groupId }),
        },
        addByName,
        ...children
          .filter(({ id }) => !isPresent(memberOf(view, groupId, id)))
          .map(({ data: { personId: childId, name } }) => ({
            key: childId,
            label: `Add ${name}`,
            icon: Plus,
            onPress: () => run(addChildToGroup, { groupId, childId }),
          })),
        {
          label: children.length > 0 ? 'Add another child' : 'Add a child',
          icon: CHILDREN.icon,
          onPress: () => go.to('NewChild', { groupId }),
        },
      ],
    });
  };
}
