import { eventPath } from '../paths';
import type { Findable } from '../search/findable';
import { isOver, plansIn } from './views';

/** What lies ahead, soonest first, and then the past, latest first. */
export const findableEvents: Findable = {
  heading: 'Events',
  tool: 'calendar',
  list({ reader, groups, now }) {
    const plans = plansIn(reader, groups);
    const ahead = plans.filter(({ occurrence }) => !isOver(occurrence, now));
    const past = plans.filter(({ occurrence }) => isOver(occurrence, now)).reverse();
    return [...ahead, ...past].map(({ group, event: { id, data }, occurrence }) => ({
      key: `${group.id}/${id}/${occurrence.key}`,
      title: data.title,
      otherTexts: [data.placeName, data.description],
      note: data.cancelled ? `Cancelled · ${group.data.name}` : group.data.name,
      path: eventPath(group.id, id, occurrence.key),
      group,
      at: occurrence.startsAt,
    }));
  },
};
