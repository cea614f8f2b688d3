import { FIGURES } from '../quantities/amounts';
import { isInstruction } from '../quantities/descriptions';

const PAGE_CONTROL =
  /^(?:(?:[\d/.½]+x ?)+|(?:(?:us(?: customary)?|metric|imperial)\W*)+|nutrition|cook mode\b.*|(?:keep|prevent) .*\bscreen\b.*|(?:de)?select all|add .*\b(?:grocery|shopping) list)$/i;
const ONLY_AMOUNT = new RegExp(`^${FIGURES}$`);

/** Copying from a web page brings its buttons along, and can put an amount or "chopped" on a line of its own. */
export function mendCopiedLines(lines: readonly string[], isHeading: (line: string) => boolean): string[] {
  const mended: string[] = [];
  for (const line of lines.filter((each) => !PAGE_CONTROL.test(each))) {
    const last = mended.at(-1);
    const goesOn = last && ![last, line].some(isHeading) && (ONLY_AMOUNT.test(last) || isInstruction(line));
    if (goesOn) mended.splice(-1, 1, last + (ONLY_AMOUNT.test(last) ? ' ' : ', ') + line);
    else mended.push(line);
  }
  return mended;
}
