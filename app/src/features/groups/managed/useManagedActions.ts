import { renamePlaceholder } from '@friends/core/groups/placeholders';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ComponentProps } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useSave } from '../../../session/useRun';
import { type MenuBody, useDialog } from '../../../ui/dialogs';
import { NAME_PROMPT } from './namePrompt';
import type { Managed } from './useManaged';
import { useTakeOut } from './useTakeOut';

/** What can be done with a child or placeholder that I may manage. */
export function useManagedActions(
  groupId: string,
): (person: Managed) => ComponentProps<typeof MenuBody>['actions'] {
  const go = useGo();
  const save = useSave();
  const show = useDialog();
  const takeOut = useTakeOut();

  const rename = ({ id: personId, name: initial }: Managed): void =>
    show({
      ...NAME_PROMPT,
      title: `Rename ${initial}`,
      initial,
      submitLabel: 'Save',
      onSubmit: (name) => save(renamePlaceholder, { groupId, personId, name }),
    });

  return (person) => [
    person.mayGiveAway && {
      label: 'Send a personal link',
      icon: Link,
      onPress: () => go.to('PersonalInvite', { groupId, personId: person.id }),
    },
    person.type === 'placeholder' && { label: 'Rename', icon: Pencil, onPress: () => rename(person) },
    {
      label: 'Remove from group',
      icon: UserMinus,
      isDestructive: true,
      onPress: () => takeOut(groupId, person),
    },
  ];
}
