import { randomUUID } from 'node:crypto';
import { createEvent } from '@friends/core/events/commands';
import { answerEvent } from '@friends/core/events/answers';
import type { Answer, EventDetails } from '@friends/core/events/rows';
import { defaultReminders, type EventTime } from '@friends/core/events/time';
import { addDays, weekdayOf } from '@friends/core/time/days';
import { Temporal } from 'temporal-polyfill';
import { dayFromNow } from '../harness/dayFromNow';
import type { Device } from '../harness/Device';
import type { Circle } from './groups';
import { SAMPLE_PLACES, venue } from './places';

interface DemoEvent extends Partial<Omit<EventDetails, 'time'>> {
  title: string;
  inDays: number;
  /** Without them it lasts whole days. */
  hours?: [start: string, end: string];
  nights?: number;
  everyWeeks?: number;
  answers?: [Device, Answer][];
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
    ...venue(SAMPLE_PLACES.climbingHall),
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
  await plan(dev, flat, {
    title: 'House dinner',
    inDays: 4,
    hours: ['18:30', '20:00'],
    everyWeeks: 2,
    answers: [
      [ana, 'going'],
      [bo, 'no'],
    ],
  });
  await plan(eli, oldFriends, {
    title: 'Escape room',
    inDays: 8,
    hours: ['20:00', '21:30'],
    seats: 3,
    answers: [
      [bo, 'going'],
      [cleo, 'going'],
      [ana, 'going'],
      [dev, 'going'],
    ],
  });
  await plan(ana, oldFriends, {
    title: 'Cabin weekend',
    inDays: 20,
    nights: 2,
    placeName: 'The cabin by the lake',
    allowsPlusOnes: true,
    answers: [
      [bo, 'going'],
      [eli, 'maybe'],
    ],
  });
  await plan(ana, ana.personId, { title: 'Dentist', inDays: 5, hours: ['09:15', '09:45'] });
}

async function plan(organiser: Device, groupId: string, event: DemoEvent): Promise<void> {
  const { inDays, hours, nights = 0, everyWeeks, answers = [], ...given } = event;
  const eventId = randomUUID();
  const date = dayFromNow(inDays);
  const [from = '', to = ''] = hours?.map((hour) => `T${hour}`) ?? [];
  const time: EventTime = {
    start: date + from,
    end: addDays(date, nights) + to,
    zone: Temporal.Now.timeZoneId(),
    repeat: everyWeeks ? { unit: 'week', every: everyWeeks, weekdays: [weekdayOf(date)] } : undefined,
  };
  const details = { placeName: '', description: '', reminders: defaultReminders(time), ...given, time };
  await organiser.act(createEvent, { groupId, eventId, details });
  for (const [guest, answer] of answers) {
    await guest.session.refresh();
    await guest.act(answerEvent, { groupId, eventId, occurrence: date, answer });
  }
}
