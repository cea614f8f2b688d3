import { A_LEAP_YEAR, type Birthday } from '@friends/core/people/birthday';

/** "9 March", or "9 March 1991". */
export function wordBirthday({ year, month, day }: Birthday, languageTag: string): string {
  return new Date(Date.UTC(year ?? A_LEAP_YEAR, month - 1, day)).toLocaleDateString(languageTag, {
    day: 'numeric',
    month: 'long',
    year: year === null ? undefined : 'numeric',
    calendar: 'gregory',
    timeZone: 'UTC',
  });
}

export function monthNames(languageTag: string): string[] {
  const names = new Intl.DateTimeFormat(languageTag, {
    month: 'short',
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return Array.from({ length: 12 }, (_, month) => names.format(Date.UTC(A_LEAP_YEAR, month)));
}
