import type { Teller } from '../activity/story';
import { eventPath } from '../paths';
import { eventOf } from './rows';

const aboutEvent =
  (deed: string): Teller =>
  ({ reader, groupId, actor, subjectId, part }) => {
    const event = eventOf(reader, groupId, subjectId)?.data;
    if (!event) return undefined;
    const path = eventPath(groupId, subjectId, part ?? event.firstOccurrence);
    return { sentence: `${actor} ${deed} ${event.title}`, path, tool: 'calendar' };
  };

export const eventTellers = {
  eventCreated: aboutEvent('planned'),
  eventChanged: aboutEvent('changed the time or place of'),
  eventCancelled: aboutEvent('cancelled'),
  eventRestored: aboutEvent('restored'),
};
