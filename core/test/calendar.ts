import { answerEvent } from '../src/events/answers';
import { createEvent, editEvent } from '../src/events/commands';
import { guestsOf } from '../src/events/guests';
import { answerFollowing } from '../src/events/standingAnswers';
import { plansOn } from '../src/events/views';
import { setTable } from './table';

export const ZONE = 'Europe/Amsterdam';
export const TUESDAYS = { unit: 'week', every: 1, weekdays: [2] };
export const timeOf = (start, repeat, zone = ZONE) => ({ start, end: null, zone, repeat });

/** The table, with one event of Ana's. */
export function setCalendar(time, details = {}) {
  const table = setTable();
  const { reader, groupId, ana } = table;
  const eventId = table.newId();
  const run = (actor, command, input, now) => table.run(actor, command, { eventId, ...input }, now);
  const created = run(ana, createEvent, {
    details: { title: 'Choir', placeName: '', description: '', time, ...details },
  });
  const plans = (to = '2027-02-05', zone = ZONE) =>
    plansOn(reader, [groupId], { from: '2027-01-01', to }, zone);
  return {
    ...table,
    eventId,
    created,
    run,
    plans,
    answer: (person, occurrence, answer = 'going', more = {}) =>
      run(person, answerEvent, { occurrence, answer, ...more }),
    answerFrom: (person, occurrence, answer = 'going', more = {}) =>
      run(person, answerFollowing, { occurrence, answer, ...more }),
    edit: (occurrence, scope, changes) => run(ana, editEvent, { occurrence, scope, changes }),
    /** Such as "01-12T19:00 Ana Bo". */
    lines: (to) =>
      plans(to).map((plan) =>
        [
          plan.occurrence.time.start.slice(5),
          ...guestsOf(reader, plan).flatMap(({ person, answer, isWaiting }) =>
            answer === 'going' ? person.name + (isWaiting ? '…' : '') : [],
          ),
          ...(plan.occurrence.cancelled ? ['✗'] : []),
        ].join(' '),
      ),
  };
}

/** The same, with Ana going only to the first date. */
export function setDateByDate(time, details = {}) {
  const calendar = setCalendar(time, details);
  calendar.answerFrom(calendar.ana, time.start.slice(0, 10), null);
  return calendar;
}
