import { eventPath } from '../paths';
import type { Findable } from '../search/findable';
import { wordDate } from '../time/words';
import { joined, PERSONAL } from '../words';
import { isOver, nearestPlans } from './views';

/** What lies ahead, soonest first, and then the past, latest first. */
export const findableEvents: Findable = {
  heading: 'Events',
  tool: 'calendar',
  list({ reader, groups, friends, me, now }) {
    const isWithinGroup = friends === undefined;
    const homes = [...groups.map(({ id }) => id), ...(isWithinGroup ? [] : [me])];
    const plans = nearestPlans(reader, homes, now, 'UTC');
    const ahead = plans.filter(({ when }) => !isOver(when, now));
    const past = plans.filter(({ when }) => isOver(when, now)).reverse();
    return [...ahead, ...past].map(({ groupId, group, event, occurrence, when }) => ({
      key: `${groupId}/${event.id}/${occurrence.key}`,
      title: occurrence.title,
      otherTexts: [occurrence.placeName, occurrence.description],
      note: joined([
        when.isAllDay && wordDate(when.firstDay),
        occurrence.cancelled && 'Cancelled',
        group?.data.name ?? PERSONAL,
      ]),
      path: eventPath(groupId, event.id, occurrence.key),
      group,
      // Whole days have no instant: any would be another date somewhere.
      at: when.isAllDay ? undefined : when.startsAt,
    }));
  },
};
