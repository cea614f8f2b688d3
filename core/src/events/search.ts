import { eventPath } from '../paths';
import type { Findable } from '../search/findable';
import { isOver, nearestPlans } from './views';

/** What lies ahead, soonest first, and then the past, latest first. */
export const findableEvents: Findable = {
  heading: 'Events',
  tool: 'calendar',
  list({ reader, groups, now }) {
    const plans = nearestPlans(
      reader,
      groups.map(({ id }) => id),
      now,
      'UTC',
    );
    const ahead = plans.filter(({ when }) => !isOver(when, now));
    const past = plans.filter(({ when }) => isOver(when, now)).reverse();
    return [...ahead, ...past].flatMap(({ group, event: { id, data }, occurrence, when }) =>
      !group
        ? []
        : {
            key: `${group.id}/${id}/${occurrence.key}`,
            title: data.title,
            otherTexts: [data.placeName, data.description],
            note: data.cancelled ? `Cancelled · ${group.data.name}` : group.data.name,
            path: eventPath(group.id, id, occurrence.key),
            group,
            at: when.startsAt,
          },
    );
  },
};
