import { everyoneIn } from '../groups/rows';
import { personIn } from '../groups/views';
import type { NewsType } from '../notifications/wording';
import { datePollPath } from '../paths';
import { homeOf } from '../sync/space';
import { listed } from '../words';
import { DateMark, DateOffer, DatePoll, markId, timeKey } from './rows';

/** For those who have still marked nothing, or their guardians, while no time is chosen. */
export const datePollNudge: NewsType = {
  word(reader, { space, id: pollId, actor }, me) {
    const groupId = homeOf(space);
    const poll = reader.get(DatePoll, space, pollId);
    if (!poll || poll.data.chosen) return undefined;
    // Only their own marks: tallying the whole poll for each reader takes seconds in a large group.
    const keys = reader.list(DateOffer, space, pollId).map(({ data }) => timeKey(data.time));
    const names = everyoneIn(reader, groupId)
      .map(({ data }) => data)
      .filter(({ personId, guardians = [personId] }) => guardians.includes(me))
      .filter(
        ({ personId }) =>
          !keys.some((key) => reader.get(DateMark, space, markId(pollId, key, personId))?.data.mark),
      )
      .map(({ personId, name }) => (personId === me ? 'you' : name));
    if (names.length === 0) return undefined;
    return {
      kind: 'events',
      tool: 'calendar',
      topic: poll.data.title,
      body: `${personIn(reader, groupId, actor).name} asks: when can ${listed(names)} come?`,
      path: datePollPath(groupId, pollId),
    };
  },
};
