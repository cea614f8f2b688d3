import { isSEPACountry } from 'ibantools';
import { oneLine } from '../text';
import type { Way } from './rows';

export const MAX_HOLDER = 70;
const MAX_TEXT = 140;
const MAX_BYTES = 331;

const EEA = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK';

export const countryOf = (iban: string): string => iban.slice(0, 2);

export const isInSepa = (iban: string): boolean => isSEPACountry(countryOf(iban));

export const needsBic = (iban: string): boolean => isInSepa(iban) && !EEA.includes(countryOf(iban));

const bytesIn = (text: string): number => encodeURI(text).replaceAll(/%../g, '%').length;

/** The text of the QR code for a SEPA transfer. The note is cut to what fits. */
export function epcCode(
  { account, name = '', bic = '' }: Way,
  euros: string | undefined,
  note: string,
): string {
  let code = ['BCD', '002', '1', 'SCT', bic, oneLine(name), account, euros && `EUR${euros}`, '', '', ''].join(
    '\n',
  );
  for (const character of Array.from(oneLine(note)).slice(0, MAX_TEXT)) {
    if (bytesIn(code + character) > MAX_BYTES) break;
    code += character;
  }
  return code.trimEnd();
}
