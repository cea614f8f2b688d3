import { mayChangePlan } from '@friends/core/groups/access';
import { deleteTrip, restoreTrip } from '@friends/core/trips/commands';
import { isGroupTrip, refOf, type TripRow } from '@friends/core/trips/rows';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteAndLeave } from '../../navigation/useDeleteAndLeave';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDialog } from '../../ui/dialogs';
import { useShowInChat } from '../cards/useShowInChat';
import { cardOf } from './TripCard';
import { useTripAudience } from './useTripAudience';

/** For a trip of mine or of my group's. */
export function useTripMenu(trip: TripRow): () => void {
  const { view, personId } = useSession();
  const go = useGo();
  const show = useDialog();
  const ref = refOf(trip);
  const showInChat = useShowInChat(ref.groupId, cardOf(trip.id));
  const { own } = useTripAudience(trip);
  const remove = useDeleteAndLeave(deleteTrip, restoreTrip, ref, 'Trip deleted');

  return () =>
    show({
      type: 'menu',
      title: trip.data.title,
      actions: [
        { label: 'Edit name and dates', icon: Pencil, onPress: () => go.to('EditTrip', ref) },
        showInChat,
        isGroupTrip(trip) &&
          own !== undefined && {
            label: 'Open your copy',
            icon: Eye,
            onPress: () => go.to('Trip', refOf(own)),
          },
        mayChangePlan(view, trip, personId) && {
          label: 'Delete trip',
          icon: Trash,
          isDestructive: true,
          onPress: remove,
        },
      ],
    });
}
