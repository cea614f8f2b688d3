import { groupHome, InGroup, members, membersOrSelf } from '../groups/access';
import { Uuid } from '../ids';
import { PlainDate } from '../time/localTime';

/** For a personal event, `groupId` is the person's own id. */
export const OfEvent = InGroup.extend({ eventId: Uuid });
export const OfOccurrence = OfEvent.extend({ occurrence: PlainDate });

export const inGroupCalendar = { tool: 'calendar', homes: groupHome, allow: members };

export const inAnyCalendar = { ...inGroupCalendar, allow: membersOrSelf };
