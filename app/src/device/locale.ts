import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceServices } from './services';

export function readLocale(): DeviceServices['locale'] {
  const [{ languageTag, regionCode }] = getLocales();
  return {
    languageTag,
    // A region can also be a number, as in `es-419`, which is no country.
    region: regionCode?.length === 2 ? regionCode : undefined,
    zone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
