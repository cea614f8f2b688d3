import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { plainCharacters } from './plainCharacters';

/** A number as people type or save it, in the E.164 form used for matching. `region` is such as `NL`. */
export function readPhoneNumber(text: string, region?: string): string | undefined {
  const country = region?.toUpperCase() ?? '';
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const typed = plainCharacters(text);

  // People write 00 for + even where the prefix for calling abroad is another.
  const number = [typed, typed.replace(/^\(?00/, '+')]
    .map((reading) => parsePhoneNumberFromString(reading, defaultCountry))
    .find((reading) => reading?.isValid())?.number;

  // An Argentine mobile is saved with or without the 9 after +54. No area code starts with 9.
  return number?.replace(/^\+54(?=[1-3]\d{9}$)/, '+549');
}
