import type { PersonId } from '../ids';
import { alertSettingsOf } from '../notifications/rows';
import type { Reader } from '../sync/source';
import { toInstant, toLocalTime } from '../time/localTime';
import { cityOf, wordDate } from '../time/words';
import { joined } from '../words';
import type { Occurrence } from './Series';
import { type EventTime, isAllDay } from './time';

/** For an alert, such as "Tue 12 Jan, 19:00 · The hall". */
export function wordTimeAndPlace(
  reader: Reader,
  { time, placeName }: Pick<Occurrence, 'time' | 'placeName'>,
  me: PersonId,
): string {
  const { zone } = alertSettingsOf(reader, me);
  // UTC is what stands there until a device has told its zone.
  return joined([wordTime(time, zone === 'UTC' ? undefined : zone), placeName]);
}

/** The reader may have travelled since they last opened the app, so a zone that is in doubt is named. */
function wordTime(time: EventTime, myZone: string | undefined): string {
  const { start, end } = time;
  if (isAllDay(time)) return wordDate(start) + (end && end !== start ? ` – ${wordDate(end)}` : ', all day');
  const zone = myZone ?? time.zone;
  const local = toLocalTime(toInstant(start, time.zone), zone);
  return `${wordDate(local)}, ${local.slice(-5)}${myZone && local === start ? '' : ` ${cityOf(zone)} time`}`;
}
