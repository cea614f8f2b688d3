import { myChildren } from '../children/rows';
import { whenIn } from '../events/time';
import { Friend } from '../friends/rows';
import { personPath } from '../paths';
import { ageOn, birthdayIn } from '../people/birthday';
import type { Person } from '../people/person';
import { aboutOf } from '../people/rows';
import { mainSpace } from '../sync/space';
import { addDays, type Days } from '../time/days';
import { dateOf, toLocalTime } from '../time/localTime';
import type { AgendaSource, Entry, Outlook } from './entry';
import { monthsOf } from './periods';

/** Further off, they would crowd the plans out of the list. */
const LISTED_DAYS_AHEAD = 14;

export interface BirthdayEntry extends Entry {
  kind: 'birthday';
  person: Person;
  /** Absent without a year of birth. */
  age?: number;
}

function birthdaysOn({ view, me, zone, withOwn }: Outlook, days: Days): BirthdayEntry[] {
  if (!withOwn) return [];
  const friends = view.list(Friend, mainSpace(me)).flatMap(({ data: { personId, status } }) => {
    const about = status === 'friends' && aboutOf(view, personId)?.data;
    return about ? { ...about, personId } : [];
  });
  const people = [...friends, ...myChildren(view, me).map(({ data }) => data)];
  return monthsOf(days).flatMap(({ year, month }) =>
    people.flatMap(({ personId: id, name, avatar, birthday }): BirthdayEntry | [] => {
      if (birthday?.month !== month || year <= (birthday.year ?? 0)) return [];
      const date = birthdayIn(year, birthday);
      if (date < days.from || date > days.to) return [];
      return {
        kind: 'birthday',
        key: `${id}/${date}`,
        subjectId: id,
        title: `${name}’s birthday`,
        when: whenIn(zone, { start: date, end: null, zone }),
        path: personPath(id),
        person: { id, name, avatar },
        age: ageOn(date, birthday),
      };
    }),
  );
}

/** My friends' and my children's. */
export const birthdaySource: AgendaSource<BirthdayEntry> = {
  on: birthdaysOn,
  next(outlook, now) {
    const from = dateOf(toLocalTime(now, outlook.zone));
    return birthdaysOn(outlook, { from, to: addDays(from, LISTED_DAYS_AHEAD) });
  },
};
