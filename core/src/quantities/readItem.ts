import { AMOUNT } from './amounts';
import { type Item, MAX_ITEM_LENGTH } from './item';
import { leadingQuantity } from './readQuantity';
import { splitRemarks } from './remarks';
import { isLength, isMeasure } from './units';

const NAME_WITH_NUMBER =
  /^(?:\S+ (?:%|per ?cent|up|grain|ply|island|in 1|in one)|(?:5|five) spice|half (?:and|&|n|fat)|quarter pounders?)(?: |$)/i;
const PART_OF = new RegExp(
  String.raw`^(\D{0,40}?\b(?:juice|zest|rind|peel|seeds|leaves|yolks?|whites?|kernels|pulp|flesh)|optional:|garnish:)(?: of| from)? (?=(?:about )?(?:${AMOUNT}|an? ))`,
  'i',
);
const BEFORE_LAST_NUMBER = /( [x×] ?|[,:] | [-–—] | ?\(| )(?=(?:about )?[\d¼-¾⅐-⅞])/gi;
/** Before anything else a length is a size, as in "20cm cake tin". */
const CUT_TO_LENGTH = /\b(?:piece|knob|chunk|length|stick|strip|ginger|galangal)\b/i;
const HAS_A_NAME = /[^\s\d.,;:()/+*-]/;

export const wholeLine = (line: string): Item => ({ name: line, quantities: [], note: '' });

/** "2 kg potatoes". */
function quantityFirst(line: string, earlier: string[] = []): Item | undefined {
  if (NAME_WITH_NUMBER.test(line)) return undefined;
  let reading = leadingQuantity(line);
  // In "4 cloves" and "6 rolls", what looks like a unit is the thing itself.
  if (reading && /^(,|$)/.test(reading.rest) && !isMeasure(reading.quantity.unit))
    reading = leadingQuantity(line, { withUnit: false });
  if (!reading) return undefined;
  const { quantity, rest } = reading;
  const { name, remarks } = splitRemarks(rest.replace(/^[ ,:–-]*(?:of (?:an? |the )?)?/i, ''));
  const note = [...earlier, ...reading.remarks, ...remarks].join(', ');
  if (!HAS_A_NAME.test(name) || (isLength(quantity.unit) && !CUT_TO_LENGTH.test(name))) return undefined;
  if (!quantity.unit && /^garlic cloves?$/i.test(name))
    return { name: 'garlic', quantities: [{ ...quantity, unit: 'clove' }], note };
  return { name, quantities: [quantity], note };
}

/** "Juice of 1 lemon". */
function partFirst(line: string): Item | undefined {
  const [opening, part = ''] = PART_OF.exec(line) ?? [];
  return opening
    ? quantityFirst(line.slice(opening.length), [part.replace(':', '').toLowerCase()])
    : undefined;
}

/** "Eggs x6" or "milk 2 l", but not "nappies size 4" or "screws 4 x 40". */
function quantityLast(line: string): Item | undefined {
  for (const { 0: sign, index } of line.matchAll(BEFORE_LAST_NUMBER)) {
    const [name, tail] = [line.slice(0, index), line.slice(index + sign.length)];
    const reading = leadingQuantity(sign.endsWith('(') ? tail.replace(/\)$/, '') : tail);
    if (reading?.rest !== '' || !HAS_A_NAME.test(name) || /\(|(?:^| )\d+$/.test(name)) continue;
    const { quantity, remarks } = reading;
    const isMarked = sign !== ' ' || isMeasure(quantity.unit) || /[x×s]$/i.test(tail);
    if (isMarked && !isLength(quantity.unit))
      return { name, quantities: [quantity], note: remarks.join(', ') };
  }
  return undefined;
}

/** Reads one of `linesOf` a text. A line without a quantity that it understands is kept whole as the name. */
export function readItem(line: string): Item {
  const item = quantityFirst(line) ?? partFirst(line) ?? quantityLast(line);
  return item && item.note.length <= MAX_ITEM_LENGTH ? item : wholeLine(line);
}
