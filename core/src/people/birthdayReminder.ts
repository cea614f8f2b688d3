import type { Reminder } from '../reminders/alarms';
import { DAY } from '../time/durations';
import { MORNING, toInstant, toLocalTime } from '../time/localTime';
import { birthdayIn } from './birthday';
import { About, aboutOf, profileOf } from './rows';

/** Tells a person's friends on the morning of their birthday, where that person lives. */
export const birthdayReminder: Reminder = {
  type: 'birthday',
  next(reader, { id }, after) {
    const birthday = aboutOf(reader, id)?.data.birthday;
    const zone = profileOf(reader, id)?.data.zone ?? 'UTC';
    if (!birthday) return undefined;
    const year = Number(toLocalTime(after, zone).slice(0, 4));
    return [year, year + 1]
      .map((each) => {
        const date = birthdayIn(each, birthday);
        return {
          at: toInstant(`${date}T${MORNING}`, zone),
          lapsesAt: toInstant(date, zone) + DAY,
          part: date,
        };
      })
      .find(({ at }) => at > after);
  },
  ring: (tx, { space, id }, { part }) => tx.tell('birthday', About, space, id, undefined, part),
};
