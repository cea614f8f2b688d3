import { useGo } from '../../navigation/useGo';
import { useDialog } from '../../ui/dialogs';
import { PURPOSES } from '../groups/emblems';
import { useGroupsWith } from '../groups/useGroups';

/** Opens the editor, asking first for the group if that is open. Undefined if none has a calendar. */
export function useNewEvent(groupId?: string): (() => void) | undefined {
  const go = useGo();
  const show = useDialog();
  const actions = useGroupsWith('calendar', groupId).map(({ id, data }) => ({
    key: id,
    label: data.name,
    icon: PURPOSES[data.purpose].icon,
    onPress: () => go.to('NewEvent', { groupId: id }),
  }));
  return actions.length > 1
    ? () => show({ type: 'menu', title: 'For which group?', actions })
    : actions[0]?.onPress;
}
