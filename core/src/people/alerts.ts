import type { NewsType } from '../notifications/wording';
import { personPath } from '../paths';
import { ageOn } from './birthday';
import { aboutOf } from './rows';

/** Its `part` is the date. */
const birthday: NewsType = {
  word(reader, { id, part }, me) {
    const about = aboutOf(reader, id)?.data;
    if (id === me || !about?.birthday) return undefined;
    const age = part ? ageOn(part, about.birthday) : undefined;
    const body = age ? `${about.name} turns ${age} today` : `It’s ${about.name}’s birthday today`;
    return { kind: 'birthdays', topic: 'Birthday', body, path: personPath(id) };
  },
};

export const birthdayNews = { birthday };
