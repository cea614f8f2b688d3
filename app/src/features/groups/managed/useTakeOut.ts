import { addChildToGroup } from '@friends/core/children/commands';
import { childOf } from '@friends/core/children/rows';
import { addPlaceholder, removeManaged } from '@friends/core/groups/placeholders';
import type { Person } from '@friends/core/people/person';
import { useSession } from '../../../session/contexts';
import { useRun } from '../../../session/useRun';
import { useDialog } from '../../../ui/dialogs';
import { showToast } from '../../../ui/toast';

/** Returns a function that takes a child or a placeholder out of a group. It asks first if I can't undo that. */
export function useTakeOut(): (groupId: string, person: Person) => void {
  const { view } = useSession();
  const run = useRun();
  const show = useDialog();
  return (groupId, { id: personId, name, type }) => {
    function remove(undo?: () => void): void {
      if (run(removeManaged, { groupId, personId })) showToast(`${name} is out of the group`, undo);
    }
    if (type === 'placeholder') return remove(() => run(addPlaceholder, { groupId, personId, name }));
    if (childOf(view, personId)) return remove(() => run(addChildToGroup, { groupId, childId: personId }));
    show({
      type: 'confirm',
      title: `Remove ${name}?`,
      body: 'Only a guardian can add them again.',
      action: { label: 'Remove', onPress: () => remove() },
    });
  };
}
