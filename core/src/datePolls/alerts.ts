import { listed } from '../activity/views';
import { speakersFor } from '../events/guests';
import { personIn } from '../groups/views';
import type { NewsType } from '../notifications/wording';
import { datePollPath } from '../paths';
import { homeOf } from '../sync/space';
import { DatePoll } from './rows';
import { silentIn, talliesOf } from './views';

/** For those who have still marked nothing, or their guardians, while no time is chosen. */
export const datePollNudge: NewsType = {
  word(reader, { space, id: pollId, actor }, me) {
    const groupId = homeOf(space);
    const poll = reader.get(DatePoll, space, pollId);
    if (!poll || poll.data.chosen) return undefined;
    const names = silentIn(talliesOf(reader, poll, 'UTC'))
      .filter(({ id }) => speakersFor(reader, groupId, [id]).includes(me))
      .map(({ id, name }) => (id === me ? 'you' : name));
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
