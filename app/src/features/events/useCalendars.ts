import Lock from 'lucide-react-native/icons/lock';
import { useLive } from '../../session/useLive';
import type { Emblem } from '../../ui/Tile';
import { PURPOSES } from '../groups/emblems';
import { useGroupsWith } from '../groups/useGroups';

export const PERSONAL: Emblem = { icon: Lock, hue: 'blue' };

/** Where an event can be: in a group, or in my own home. */
export interface Calendar {
  id: string;
  name: string;
  emblem: Emblem;
  isPersonal: boolean;
}

/** My groups' and then my own, narrowed to one if `groupId` is given. */
export function useCalendars(groupId?: string): Calendar[] {
  const groups = useGroupsWith('calendar');
  const own = useLive(({ personId, toolsOff }) => !toolsOff.value.includes('calendar') && personId, []);
  return [
    ...groups.map(({ id, data }) => ({
      id,
      name: data.name,
      emblem: PURPOSES[data.purpose],
      isPersonal: false,
    })),
    ...(own ? [{ id: own, name: 'Just me', emblem: PERSONAL, isPersonal: true }] : []),
  ].filter(({ id }) => !groupId || id === groupId);
}
