import type { Teller } from '../activity/story';
import { datePollPath } from '../paths';
import { datePollOf } from './rows';

const aboutPoll =
  (deed: string): Teller =>
  ({ reader, groupId, actor, subjectId }) => {
    const poll = datePollOf(reader, groupId, subjectId)?.data;
    const path = datePollPath(groupId, subjectId);
    return poll && { sentence: `${actor} ${deed} ${poll.title}`, path, tool: 'calendar' };
  };

export const datePollTellers = {
  datePollCreated: aboutPoll('asked when everyone can make'),
  timesOffered: aboutPoll('offered more times for'),
};
