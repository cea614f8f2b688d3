import { useGo } from '../../navigation/useGo';
import { useDialog } from '../../ui/dialogs';
import { useHomes } from '../groups/useHomes';

/**
 * Opens the editor, asking first whom it is for if that is open. `start` is a plain date or a local time.
 * Undefined while there is no calendar.
 */
export function useNewEvent(groupId?: string): ((start?: string) => void) | undefined {
  const go = useGo();
  const show = useDialog();
  const calendars = useHomes('calendar', groupId);
  if (calendars.length === 0) return undefined;
  return (start) => {
    const actions = calendars.map(({ id, name, emblem }) => ({
      key: id,
      label: name,
      icon: emblem.icon,
      onPress: () => go.to('NewEvent', { groupId: id, ...(start && { start }) }),
    }));
    // With one group there is no need to ask: the editor shows it, and "Personal" is one tap from there.
    if (actions.length > 2) show({ type: 'menu', title: 'Who is it for?', actions });
    else actions[0]?.onPress();
  };
}
