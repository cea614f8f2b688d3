import { randomUUID } from 'node:crypto';
import { createEvent } from '@friends/core/events/commands';
import { answerEvent } from '@friends/core/events/answers';
import type { Answer } from '@friends/core/events/rows';
import { Temporal } from 'temporal-polyfill';
import type { Device } from '../harness/Device';
import type { Circle } from './groups';

interface DemoEvent {
  title: string;
  inDays: number;
  hours: [start: string, end: string];
  placeName?: string;
  description?: string;
  answers: [Device, Answer][];
}

export async function seedEvents({
  ana,
  bo,
  cleo,
  dev,
  eli,
  flat,
  oldFriends,
  lisbon,
}: Circle): Promise<void> {
  await plan(bo, oldFriends, {
    title: 'Taco night',
    inDays: 1,
    hours: ['19:00', '22:00'],
    placeName: 'Bo’s place',
    description: 'Bring a topping. There will be a vegetarian filling too.',
    answers: [
      [ana, 'going'],
      [cleo, 'going'],
      [dev, 'going'],
      [eli, 'maybe'],
    ],
  });
  await plan(cleo, flat, {
    title: 'Bouldering',
    inDays: 3,
    hours: ['11:00', '13:00'],
    placeName: 'The climbing hall',
    answers: [[dev, 'going']],
  });
  await plan(cleo, lisbon, {
    title: 'Flight to Lisbon',
    inDays: 12,
    hours: ['09:40', '12:35'],
    answers: [
      [ana, 'going'],
      [eli, 'going'],
    ],
  });
}

async function plan(organiser: Device, groupId: string, event: DemoEvent): Promise<void> {
  const {
    title,
    placeName = '',
    description = '',
    hours: [start, end],
  } = event;
  const eventId = randomUUID();
  const date = Temporal.Now.plainDateISO().add({ days: event.inDays }).toString();
  const time = { start: `${date}T${start}`, end: `${date}T${end}`, zone: Temporal.Now.timeZoneId() };
  await organiser.act(createEvent, { groupId, eventId, details: { title, time, placeName, description } });
  for (const [guest, answer] of event.answers) {
    await guest.session.refresh();
    await guest.act(answerEvent, { groupId, eventId, occurrence: date, answer });
  }
}
