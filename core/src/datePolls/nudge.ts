import { inGroupCalendar } from '../events/access';
import { isNudgedLately } from '../events/answers';
import { mayChangePlan } from '../groups/access';
import { speakersFor } from '../groups/rows';
import { defineCommand } from '../sync/command';
import { OfPoll } from './commands';
import { DatePoll, datePollOf } from './rows';
import { silentIn, talliesOf } from './views';

/** Asks those who have marked no time. */
export const nudgeDatePoll = defineCommand({
  name: 'nudgeDatePoll',
  input: OfPoll,
  ...inGroupCalendar,
  run({ groupId, pollId }, tx) {
    const poll = datePollOf(tx, groupId, pollId);
    if (!poll) return 'not_found';
    if (!mayChangePlan(tx, poll, tx.actor)) return 'not_allowed';
    if (poll.data.chosen) return 'poll_closed';
    if (isNudgedLately(poll.data.nudgedAt, tx.now)) return 'nudged_lately';
    tx.update(DatePoll, poll, { nudgedAt: tx.now });
    const silent = silentIn(talliesOf(tx, poll, 'UTC')).map(({ id }) => id);
    const to = speakersFor(tx, groupId, silent);
    if (to.length > 0) tx.tell('datePollNudge', DatePoll, poll.space, pollId, to);
  },
});
