import { randomUUID } from 'node:crypto';
import { clashesAt } from '@friends/core/agenda/clashes';
import { entriesOn } from '@friends/core/agenda/entries';
import { stagesAhead } from '@friends/core/agenda/planning';
import { addChild } from '@friends/core/children/commands';
import { createDatePoll } from '@friends/core/datePolls/commands';
import { chooseTime, markTime } from '@friends/core/datePolls/deciding';
import { timeKey } from '@friends/core/datePolls/rows';
import { createEvent } from '@friends/core/events/commands';
import { guestsOf } from '@friends/core/events/guests';
import { whenIn } from '@friends/core/events/time';
import { acceptFriend, askFriend, unfriend } from '@friends/core/friends/commands';
import { switchTool } from '@friends/core/groups/groupCommands';
import { myGroups } from '@friends/core/groups/views';
import { editAbout } from '@friends/core/people/commands';
import { DINNER } from '@friends/dev/harness/circle';
import { expect, test } from 'vitest';
import { reconnect, startWorld } from '../sync/world';

const { zone } = DINNER.time;
const outlookOf = ({ view, personId: me }) => ({
  view,
  me,
  zone,
  today: '2027-01-01',
  groups: myGroups(view, me),
  withOwn: true,
  toolsOff: [],
});
const agendaOf = (device) => entriesOn(outlookOf(device), { from: '2027-01-01', to: '2028-12-31' });
const lineOf = ({ when, title, age }) => [when.firstDay, title, age].filter(Boolean).join(' ');

const plan = (device, groupId, title, time) =>
  device.act(createEvent, {
    groupId,
    eventId: randomUUID(),
    details: { ...DINNER, title, time: { ...DINNER.time, ...time } },
  });

test('two people who choose at once make one event, which takes an offline mark; a clash is one’s own', async () => {
  const { ana, bo, groupId } = await startWorld();
  const times = [DINNER.time, { ...DINNER.time, start: '2027-07-07T19:00' }];
  const [first, second] = times.map(timeKey);
  const poll = { groupId, pollId: randomUUID() };
  await plan(bo, bo.personId, 'Dentist', { start: '2027-07-07T12:30', zone: 'America/Chicago' });
  await bo.act(createDatePoll, { ...poll, details: DINNER, times });
  await ana.session.refresh();
  const clashesOf = (device) =>
    [
      ...clashesAt(
        outlookOf(device),
        times.map((time) => whenIn(zone, time)),
      ).values(),
    ].map((each) => each.map(lineOf));
  expect(clashesOf(bo)).toEqual([[], ['2027-07-07 Dentist']]);
  expect(clashesOf(ana)).toEqual([[], []]);

  bo.network.become('offline');
  bo.run(markTime, { ...poll, timeKey: first, mark: 'maybe' });
  bo.run(markTime, { ...poll, timeKey: second, mark: 'yes' });
  bo.run(chooseTime, { ...poll, timeKey: second });
  await ana.act(chooseTime, { ...poll, timeKey: first });
  await reconnect(bo);
  await ana.session.refresh();

  expect(bo.session.notSent.value).toMatchObject([{ name: 'chooseTime', refusal: 'poll_closed' }]);
  for (const device of [ana, bo]) {
    const events = agendaOf(device).filter(({ group }) => group);
    expect(events.map(lineOf)).toEqual(['2027-07-06 Dinner']);
    expect(
      guestsOf(device.view, events[0].plan).map(({ person, answer }) => `${person.name} ${answer}`),
    ).toEqual(['Bo maybe', 'Ana null']);
  }
});

test('my agenda has my friends’ and my children’s birthdays, and no events of a calendar that is off', async () => {
  const { ana, bo, groupId } = await startWorld();
  await plan(ana, groupId, 'Dinner');
  await bo.act(editAbout, { changes: { birthday: { month: 2, day: 29, year: 2000 } }, zone });
  await ana.act(addChild, {
    childId: randomUUID(),
    name: 'Kim',
    birthday: { month: 12, day: 31, year: null },
  });
  await bo.act(askFriend, { groupId, personId: ana.personId });
  await ana.session.refresh();
  await ana.act(acceptFriend, { personId: bo.personId });
  await ana.session.refresh();
  expect(agendaOf(ana).map(lineOf)).toEqual([
    '2027-02-28 Bo’s birthday 27',
    '2027-07-06 Dinner',
    '2027-12-31 Kim’s birthday',
    '2028-02-29 Bo’s birthday 28',
    '2028-12-31 Kim’s birthday',
  ]);

  await ana.act(unfriend, { personId: bo.personId });
  await ana.act(switchTool, { groupId, tool: 'calendar', on: false });
  expect(agendaOf(ana).map(lineOf)).toEqual(['2027-12-31 Kim’s birthday', '2028-12-31 Kim’s birthday']);
});

test('Planning lists each plan once and in order: repeats for a year, and what lies beyond', async () => {
  const { ana, groupId } = await startWorld();
  await plan(ana, groupId, 'Sabbatical', { start: '2027-01-01', end: '2027-06-30' });
  await plan(ana, groupId, 'Walk', { start: '2026-12-01T07:00', repeat: { unit: 'day', every: 1 } });
  await plan(ana, groupId, 'Reunion', { start: '2040-07-06T19:00' });
  const lines = stagesAhead(outlookOf(ana), '2027-01-09').flatMap((stage) => stage().map(lineOf));
  expect(lines).toEqual([...new Set(lines)].sort((a, b) => a.localeCompare(b)));
  expect([lines.length, ...lines.slice(0, 2), ...lines.slice(-2)]).toEqual([
    368,
    '2027-01-01 Sabbatical',
    '2027-01-09 Walk',
    '2028-01-09 Walk',
    '2040-07-06 Reunion',
  ]);
});
