import { mayRemove } from '@friends/core/albums/views';
import { homeOf } from '@friends/core/sync/space';
import { stopIdOf, type StopRow } from '@friends/core/trips/rows';
import { deleteStop, restoreStop } from '@friends/core/trips/stopCommands';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';

/** Undefined if there is nothing that I may do to it. */
export function useStopMenu(stop: StopRow): (() => void) | undefined {
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const isMine = useSession().personId === stop.data.addedBy;
  const mayDelete = useLive(({ view, personId }) => mayRemove(view, stop, personId), [stop]);
  const ref = { groupId: homeOf(stop.space), tripId: stop.parent, stopId: stopIdOf(stop) };

  function remove(): void {
    if (run(deleteStop, ref)) showToast('Stop deleted', () => run(restoreStop, ref));
  }

  if (!mayDelete) return undefined;
  return () =>
    show({
      type: 'menu',
      title: stop.data.place.name,
      actions: [
        isMine && { label: 'Edit stop', icon: Pencil, onPress: () => go.to('EditStop', ref) },
        { label: 'Delete stop', icon: Trash, isDestructive: true, onPress: remove },
      ],
    });
}
