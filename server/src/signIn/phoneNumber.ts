import { isSupportedCountry, isValidPhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { plainCharacters } from './plainCharacters';

/** A number as people type or save it, in the E.164 form used for matching. `region` is such as `NL`. */
export function readPhoneNumber(text: string, region?: string): string | undefined {
  const country = region?.toUpperCase() ?? '';
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const typed = plainCharacters(text).replaceAll(/\s+/g, ' ');

  // People write 00 for + even where the prefix for calling abroad is another.
  return [typed, typed.replace(/^\(?00/, '+')]
    .flatMap((reading) => parsePhoneNumberFromString(reading, defaultCountry)?.number ?? [])
    .map(withCurrentMobilePrefix)
    .find((number) => isValidPhoneNumber(number));
}

/** Argentine mobiles are saved with or without their 9, and Mexican ones with the 1 that they once had. */
function withCurrentMobilePrefix(number: string): string {
  return number.replace(/^\+54(?=[1-3]\d{9}$)/, '+549').replace(/^\+521(?=\d{10}$)/, '+52');
}
