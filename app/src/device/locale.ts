import { Zone } from '@friends/core/time/localTime';
import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceServices } from './services';

// A device that doesn't know where it is reports nothing, or `Etc/Unknown`.
const DeviceZone = Zone.catch('UTC');

export function readLocale(): DeviceServices['locale'] {
  const [{ languageTag, regionCode }] = getLocales();
  // A region can also be a number, as in `es-419`, which is no country.
  const region = regionCode?.length === 2 ? regionCode : undefined;
  const english = new Intl.Locale('en', { region, hourCycle: readHourCycle(languageTag) });
  return { languageTag: english.toString(), region, zone: readZone };
}

function readHourCycle(languageTag: string): Intl.LocaleHourCycleKey | undefined {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock !== null) return uses24hourClock ? 'h23' : 'h12';
  // A browser has no such setting: its language decides.
  return new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hourCycle;
}

export function readZone(): string {
  return DeviceZone.parse(getCalendars()[0].timeZone);
}
