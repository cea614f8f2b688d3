import { randomUUID } from 'node:crypto';
import { cancelEvent, createEvent, editEvent, restoreEvent } from '@friends/core/events/commands';
import { answerEvent } from '@friends/core/events/answers';
import { plansIn } from '@friends/core/events/views';
import { guestsOf } from '@friends/core/events/guests';
import { editGroup } from '@friends/core/groups/groupCommands';
import { myGroups } from '@friends/core/groups/views';
import { DINNER, DINNER_DATE } from '@friends/dev/harness/circle';
import { expect, test } from 'vitest';
import { reconnect, startWorld } from '../sync/world';

const planOf = ({ view, personId }) => plansIn(view, myGroups(view, personId))[0];
const answersSeenBy = (device) =>
  guestsOf(device.view, planOf(device)).map(({ person, answer }) => `${person.name} ${answer}`);

async function startWithDinner() {
  const world = await startWorld();
  const event = { groupId: world.groupId, eventId: randomUUID() };
  await world.ana.act(createEvent, { ...event, details: DINNER });
  await world.bo.session.refresh();
  return { ...world, event };
}

test('the organiser is going, and answers given offline by two people both survive', async () => {
  const { ana, bo, event } = await startWithDinner();
  expect(answersSeenBy(bo)).toEqual(['Ana going', 'Bo null']);
  for (const [device, answer] of [
    [ana, 'maybe'],
    [bo, 'going'],
  ]) {
    device.network.become('offline');
    device.run(answerEvent, { ...event, occurrence: DINNER_DATE, answer });
  }
  await reconnect(ana);
  await reconnect(bo);
  await expect.poll(() => answersSeenBy(ana)).toEqual(['Bo going', 'Ana maybe']);
});

test('one renames an event offline while another moves it: both changes and the answers survive', async () => {
  const { ana, bo, groupId, event } = await startWithDinner();
  const time = { start: '2027-12-01T10:00', end: null, zone: 'America/Chicago' };
  expect(bo.session.run(editEvent, { ...event, changes: { time } })).toBe('not_allowed');
  await ana.act(editGroup, { groupId, changes: { purpose: 'household' } });
  await bo.session.refresh();

  ana.network.become('offline');
  ana.run(editEvent, { ...event, changes: { title: 'Brunch' } });
  await bo.act(editEvent, { ...event, changes: { time } });
  await reconnect(ana);

  expect(planOf(ana)).toMatchObject({
    event: { data: { title: 'Brunch' } },
    occurrence: { startsAt: Date.parse('2027-12-01T16:00Z') },
  });
  expect(answersSeenBy(ana)).toEqual(['Ana going', 'Bo null']);
});

test('a cancelled event takes no answers until that is undone', async () => {
  const { ana, event } = await startWithDinner();
  const answer = () => ana.session.run(answerEvent, { ...event, occurrence: DINNER_DATE, answer: 'no' });
  await ana.act(cancelEvent, event);
  expect(answer()).toBe('event_cancelled');
  await ana.act(restoreEvent, event);
  expect(answer()).toBeUndefined();
});
