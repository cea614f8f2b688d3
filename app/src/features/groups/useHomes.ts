import type { Tool } from '@friends/core/groups/tools';
import { PERSONAL } from '@friends/core/words';
import Lock from 'lucide-react-native/icons/lock';
import { useLive } from '../../session/useLive';
import type { Emblem } from '../../ui/Tile';
import { PURPOSES } from './emblems';
import { useGroupsWith } from './useGroups';

export const OWN_HOME: Emblem = { icon: Lock, hue: 'blue' };

/** Where an event or a list can be: in a group, or in my own home. */
export interface Home {
  id: string;
  name: string;
  emblem: Emblem;
  isPersonal: boolean;
}

/** Those with this tool, my groups before my own, narrowed to one if `groupId` is given. */
export function useHomes(tool: Tool, groupId?: string): Home[] {
  const groups = useGroupsWith(tool);
  const own = useLive(({ personId, toolsOff }) => !toolsOff.value.includes(tool) && personId, [tool]);
  return [
    ...groups.map(({ id, data }) => ({
      id,
      name: data.name,
      emblem: PURPOSES[data.purpose],
      isPersonal: false,
    })),
    ...(own ? [{ id: own, name: PERSONAL, emblem: OWN_HOME, isPersonal: true }] : []),
  ].filter(({ id }) => !groupId || id === groupId);
}
