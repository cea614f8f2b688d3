import type { Outlook } from '@friends/core/agenda/entry';
import { myGroups } from '@friends/core/groups/views';
import { getWeekStartByRegion } from 'weekstart';
import { useDevice } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';

/** One group's agenda, or else all of mine. */
export function useOutlook(groupId?: string): Outlook {
  const { zone, today } = useDates();
  return useLive(
    ({ view, personId: me, toolsOff }) => ({
      view,
      me,
      zone,
      today,
      groups: myGroups(view, me).filter(({ id }) => !groupId || id === groupId),
      withOwn: !groupId,
      toolsOff: toolsOff.value,
    }),
    [groupId, today, zone],
  );
}

/** As in the person's region: 1 for Monday, 7 for Sunday. */
export function useFirstWeekday(): number {
  return getWeekStartByRegion(useDevice().locale.region ?? '') || 7;
}
