import { AMOUNT, amountOf, FIGURES, RANGE_SIGN } from './amounts';
import { BIGNESS } from './descriptions';
import { addQuantities, convert, mostOf, type Quantity, subtractQuantities, sum, times } from './quantity';
import { isContainer, isMeasure, spellingsOf, unitSpelled } from './units';
import { wordQuantities } from './words';

const at = (pattern: string): RegExp => new RegExp(`^(?:${pattern})`, 'i');

const HEDGE = String.raw`(?:(?:about|approx\.?|approximately|around|roughly|up to|at least) |~ ?)`;
const FULLNESS =
  '(?:scant|heaped|heaping|level|rounded|generous|good|(?:(?:light|loose|firm|tight)ly )?packed)';
const ADJECTIVES = `((?:(?:very|${FULLNESS}|${BIGNESS}) ){0,3})`;
const CONTAINER = `(?:${spellingsOf(isContainer)})`;
const UNIT_END = String.raw`(?:\(s\)|\.| or ${CONTAINER})?(?=[ ,;/()]|[-–]\d|$)`;
const MEASURE = `${FIGURES}[ -]{0,3}(${spellingsOf(isMeasure)})(?:-(?:long|thick|wide))?${UNIT_END}`;

const OPENING = at(String.raw`${HEDGE}?(?:(?:(?:an? )?(${FULLNESS}) |[x×] ?)(?=[\d¼-¾⅐-⅞]))?`);
const COUNT = at(AMOUNT);
/** "2-15 oz cans" is no range. */
const DASHED_COUNT = at(`([1-4]) ?- ?(?!\\d/)(?=(?:[6-9]|\\d\\d)[\\d.]*[ -]?(?:oz|ounce)\\.? ${CONTAINER})`);
const ARTICLE = at('an?(?= )(?! (?:\\w+ )?(?:few|little|bit|lot|amount|selection|mix|mixture|variety)\\b)');
/** Without "of" or a size, only these are sure to be units: compare "tin foil" and "can opener". */
const UNCOUNTED = at(
  `${ADJECTIVES}(?:(pinch|handful|bunch|dash|splash|knob|sprig|dozen|${BIGNESS} (?:pack|packet|bag|pot|tub|jar|glass|piece|head))|(\\w+) of) `,
);
/** Units in the singular that can't be a part of the name, as those of "2 tin openers" and "6 pack beer" are. */
const SURE_UNIT = at(
  ' (?:clove|slice|pinch|bunch|dash|sprig|handful|can|tin|jar|bottle|packet) (?!opener|brush|lid|foil)',
);
const OF_A = at('(?: of)?[ -]an?(?=[ -])| of(?= )');
const DOZEN = at('[ -]doz(?:en|\\.)?(?= |$)');
const TIMES = at(String.raw` ?[x×*](?=[ \d]|$)`);
const SIZE = at(String.raw` ?${MEASURE}| ?\( ?${HEDGE}?${MEASURE}([^()]*)\)`);
const UNIT = at(`[ -]?${ADJECTIVES}(?![tc] (?:shirt|bone|batter))(${spellingsOf(() => true)})${UNIT_END}`);
const UP_TO = at(RANGE_SIGN + MEASURE);
const PLUS = at(String.raw`,? (?:plus|and|\+) ${MEASURE}`);
const MINUS = at(`,? (?:minus|less) ${MEASURE}`);
const AND_A_HALF = at(' and a half(?= )');
const OUNCES = at(` ${FIGURES} ?(oz|ounces?)${UNIT_END}`);
const IN_OTHER_UNITS = at(
  `(?:(?: ?[/|] ?|[-–])${HEDGE}?${MEASURE}(?: ${FIGURES} ?(?:oz|ounces?|fl ?oz)${UNIT_END})?)+`,
);
const PACKED_IN = at(` (${CONTAINER}|ball|bar|block)(?= \\w)`);
const ASIDE = at(String.raw` ?\(([^()]*)\)`);

interface Reading {
  quantity: Quantity;
  /** What was said about it, such as "heaped". */
  remarks: string[];
  rest: string;
}

class Scanner {
  readonly remarks: string[] = [];

  constructor(public rest: string) {}

  /** If the rest starts with the pattern, moves past it and returns its groups. */
  take(pattern: RegExp, passes?: (groups: Groups) => unknown): Groups | undefined {
    const [whole, ...groups] = pattern.exec(this.rest) ?? [];
    if (whole === undefined || (passes && !passes(groups))) return undefined;
    this.rest = this.rest.slice(whole.length);
    return groups;
  }

  remark(text: string | undefined): void {
    if (text?.trim()) this.remarks.push(text.trim());
  }
}

type Groups = (string | undefined)[];

function measureOf([least, most, spelling = '']: Groups = []): Quantity | undefined {
  const amount = amountOf(least, most);
  return amount && { ...amount, unit: unitSpelled(spelling) };
}

function takeCount(scanner: Scanner): Quantity | undefined {
  scanner.remark(scanner.take(OPENING)?.[0]);
  const figures = scanner.take(DASHED_COUNT) ?? scanner.take(COUNT);
  if (!figures && !scanner.take(ARTICLE)) {
    const [, , sure, other = ''] = UNCOUNTED.exec(scanner.rest) ?? [];
    if (!sure && (!unitSpelled(other) || /[^s]s$/.test(other))) return undefined;
    scanner.rest = ` ${scanner.rest}`;
  }
  const count = figures ? amountOf(...figures) : { amount: 1 };
  scanner.take(OF_A);
  return count && scanner.take(DOZEN) ? times(count, 12) : count;
}

/** The "400g" of "2 x 400g tins", or the "(14 oz)" of "1 (14 oz) can". */
function takeSize(scanner: Scanner): Pick<Quantity, 'size'> {
  const sizeIn = (groups: Groups = []): Quantity | undefined =>
    measureOf(groups) ?? measureOf(groups.slice(3));
  const groups = scanner.take(SIZE, sizeIn);
  const first = sizeIn(groups);
  if (!first) return {};
  const inBrackets = groups?.[6] === undefined ? undefined : new Scanner(groups[6]);
  const size = takeRestOfMeasure(inBrackets ?? scanner, first);
  scanner.remark(inBrackets?.rest.replace(/^[ ,;]*(each\b)?/, ''));
  return { size: wordQuantities([size]) };
}

function takeUnit(scanner: Scanner, count: Quantity): Pick<Quantity, 'unit'> {
  const agrees = ([, spelling = '']: Groups): boolean =>
    mostOf(count) <= 1 ||
    SURE_UNIT.test(scanner.rest) ||
    isMeasure(unitSpelled(spelling)) ||
    unitSpelled(spelling) !== spelling.toLowerCase();
  const [adjectives, spelling] = scanner.take(UNIT, agrees) ?? [];
  scanner.remark(adjectives);
  return spelling ? { unit: unitSpelled(spelling) } : {};
}

/** What follows the first unit in "500g-1kg", "1lb 2oz", "1 cup plus 2 tbsp" or "100g/3½oz". */
function takeRestOfMeasure(scanner: Scanner, first: Quantity): Quantity {
  const inSameUnit = (groups: Groups | undefined): Quantity | undefined => {
    const measure = measureOf(groups);
    return measure && convert(measure, first);
  };
  const top = inSameUnit(scanner.take(UP_TO, inSameUnit));
  const more = scanner.take(AND_A_HALF)
    ? { ...first, amount: 1 / 2 }
    : inSameUnit(scanner.take(PLUS, inSameUnit) ?? (first.unit === 'lb' ? scanner.take(OUNCES) : undefined));
  const less = inSameUnit(scanner.take(MINUS, inSameUnit));
  scanner.take(IN_OTHER_UNITS);
  scanner.remark(scanner.take(ASIDE)?.[0]);
  if (top && top.amount > first.amount) return { ...first, upTo: top.amount };
  return (more && sum(first, more)) ?? (less && subtractQuantities([first], [less])[0]) ?? first;
}

/** The quantity that a text starts with, if it does. */
export function leadingQuantity(text: string, { withUnit } = { withUnit: true }): Reading | undefined {
  const scanner = new Scanner(text);
  const count = takeCount(scanner);
  if (!count) return undefined;
  scanner.take(TIMES);
  let quantity: Quantity = { ...count, ...takeSize(scanner), ...(withUnit && takeUnit(scanner, count)) };
  if (isContainer(quantity.unit) && !quantity.size) quantity = { ...quantity, ...takeSize(scanner) };
  if (quantity.unit) quantity = takeRestOfMeasure(scanner, quantity);
  if (isMeasure(quantity.unit)) scanner.remark(scanner.take(PACKED_IN)?.[0]);
  // Otherwise the number is part of a word, as in "7up" and "2% milk".
  return /^([ ,:(]|$)/.test(scanner.rest)
    ? { quantity, remarks: scanner.remarks, rest: scanner.rest }
    : undefined;
}

/** For a field that holds a quantity alone, as `wordQuantities` writes it. Undefined unless all is understood. */
export function readQuantities(text: string): Quantity[] | undefined {
  const parts = text.split('+').flatMap((part) => part.replaceAll(/\s+/g, ' ').trim() || []);
  const quantities = parts.flatMap((part) => {
    const reading = leadingQuantity(part);
    return reading?.rest === '' && reading.remarks.length === 0 ? reading.quantity : [];
  });
  return quantities.length === parts.length ? addQuantities([], quantities) : undefined;
}
