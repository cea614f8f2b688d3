import { mayChangeEvent } from '@friends/core/events/access';
import { cancelEvent, deleteEvent, restoreEvent } from '@friends/core/events/commands';
import type { Plan } from '@friends/core/events/views';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { useShowInChat } from '../cards/useShowInChat';
import { cardOf, refOf } from './usePlans';

/** Returns a function that shows what this person can do with the event, if there is anything. */
export function useEventMenu(plan: Plan, onDeleted?: () => void): (() => void) | undefined {
  const { groupId, event } = plan;
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const showInChat = useShowInChat(groupId, cardOf(refOf(plan)));
  const mayChange = useLive(({ view, personId }) => mayChangeEvent(view, event, personId), [event]);
  const ref = { groupId, eventId: event.id };
  const restore = (): boolean => run(restoreEvent, ref);

  function cancelWithUndo(): void {
    if (run(cancelEvent, ref)) showToast('Event cancelled', restore);
  }

  function askToDelete(): void {
    show({
      type: 'confirm',
      title: 'Delete this event?',
      body: 'It disappears for everyone, along with their answers. This can’t be undone.',
      action: { label: 'Delete', onPress: () => run(deleteEvent, ref) && onDeleted?.() },
    });
  }

  const changes = [
    { label: 'Edit event', icon: Pencil, onPress: () => go.to('EditEvent', ref) },
    event.data.cancelled
      ? { label: 'Restore event', icon: Undo2, onPress: restore }
      : { label: 'Cancel event', icon: Ban, onPress: cancelWithUndo },
    { label: 'Delete event', icon: Trash, isDestructive: true, onPress: askToDelete },
  ];
  const actions = [showInChat, ...(mayChange ? changes : [])];
  return actions.some(Boolean) ? () => show({ type: 'menu', title: event.data.title, actions }) : undefined;
}
