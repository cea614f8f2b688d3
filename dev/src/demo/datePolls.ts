import { randomUUID } from 'node:crypto';
import { sendMessage } from '@friends/core/chat/commands';
import { createDatePoll } from '@friends/core/datePolls/commands';
import { markTime } from '@friends/core/datePolls/deciding';
import { DatePoll, type Mark, timeKey } from '@friends/core/datePolls/rows';
import { Temporal } from 'temporal-polyfill';
import { dayFromNow } from '../harness/dayFromNow';
import type { Device } from '../harness/Device';
import type { Circle } from './groups';
import { SAMPLE_PLACES, venue } from './places';

/** Ana has yet to answer, and the first time clashes with her bouldering. */
export async function seedDatePolls({ bo, cleo, dev, eli, oldFriends: groupId }: Circle): Promise<void> {
  const pollId = randomUUID();
  const times = [3, 8, 9, 16].map((days) => {
    const date = dayFromNow(days);
    return { start: `${date}T11:30`, end: `${date}T14:00`, zone: Temporal.Now.timeZoneId() };
  });
  const details = { title: 'Long brunch', ...venue(SAMPLE_PLACES.boathouse), description: '' };
  await eli.act(createDatePoll, { groupId, pollId, details, times });
  const card = { kind: DatePoll.name, id: pollId };
  await eli.act(sendMessage, { groupId, chatId: groupId, messageId: randomUUID(), text: '', card });

  const ballots: [Device, Mark[]][] = [
    [eli, ['yes', 'yes', 'yes', 'yes']],
    [bo, ['maybe', 'yes', 'yes', 'no']],
    [cleo, ['no', 'maybe', 'yes', 'no']],
    [dev, ['no', 'no', 'yes', 'yes']],
  ];
  for (const [device, marks] of ballots) {
    await device.session.refresh();
    for (const [index, time] of times.entries())
      await device.act(markTime, { groupId, pollId, timeKey: timeKey(time), mark: marks[index] ?? null });
  }
}
