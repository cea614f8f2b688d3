import pluralize from 'pluralize';

interface Measure {
  /** Units of one scale can be added up. */
  scale?: 'grams' | 'millilitres';
  worth?: number;
  spellings: string;
}

// Fluid ounces, pints, quarts and gallons have no scale: the British ones differ from the American.
const MEASURES = new Map<string, Measure>([
  ['g', { scale: 'grams', worth: 1, spellings: 'gr,gm,gram,gramme' }],
  ['kg', { scale: 'grams', worth: 1000, spellings: 'kilo,kilogram,kilogramme' }],
  ['oz', { scale: 'grams', worth: 28.349523125, spellings: 'ounce' }],
  ['lb', { scale: 'grams', worth: 453.59237, spellings: 'pound' }],
  ['ml', { scale: 'millilitres', worth: 1, spellings: 'millilitre,milliliter' }],
  ['cl', { scale: 'millilitres', worth: 10, spellings: 'centilitre,centiliter' }],
  ['dl', { scale: 'millilitres', worth: 100, spellings: 'decilitre,deciliter' }],
  ['l', { scale: 'millilitres', worth: 1000, spellings: 'lt,ltr,litre,liter' }],
  ['tsp', { scale: 'millilitres', worth: 5, spellings: 't,tspn,teasp,teaspoon,tea spoon,teaspoonful' }],
  [
    'dsp',
    { scale: 'millilitres', worth: 10, spellings: 'dstspn,dessertspoon,dessert spoon,dessertspoonful' },
  ],
  [
    'tbsp',
    { scale: 'millilitres', worth: 15, spellings: 'tb,tbl,tblsp,tbspn,tablespoon,table spoon,tablespoonful' },
  ],
  ['cup', { scale: 'millilitres', worth: 240, spellings: 'c,cupful' }],
  ['fl oz', { spellings: 'floz,fl. oz,fl.oz,fluid oz,fluid ounce' }],
  ['pint', { spellings: 'pt' }],
  ['quart', { spellings: 'qt' }],
  ['gallon', { spellings: 'gal' }],
  ['cm', { spellings: 'centimetre,centimeter' }],
  ['in', { spellings: 'inch,",”' }],
]);

const CONTAINERS = `bag bottle box can carton case container crate envelope jar pack package packet pot pouch
  punnet sachet sleeve tin tub tube`.split(/\s+/);

const PORTIONS = `ball bar block bulb bunch bundle chunk clove cube dash dollop drizzle drop ear glass glug
  grating handful head knob leaf loaf mug nest pair piece pinch rasher rib roll scoop sheet shot slab slice
  splash sprig squeeze stalk stick strip tray wedge`.split(/\s+/);

const SHORT_FORMS: Record<string, string> = { bottle: 'btl', envelope: 'env', package: 'pkg', packet: 'pkt' };

const withPlural = (word: string): string[] => (word.length > 1 ? [word, pluralize(word)] : [word]);

const UNITS_BY_SPELLING = new Map(
  [...MEASURES.keys(), ...CONTAINERS, ...PORTIONS].flatMap((unit) =>
    [unit, ...((MEASURES.get(unit)?.spellings ?? SHORT_FORMS[unit])?.split(',') ?? [])]
      .flatMap(withPlural)
      .map((spelling) => [spelling, unit] as const),
  ),
);

export const isMeasure = (unit: string | undefined): boolean => MEASURES.has(unit ?? '');
export const isContainer = (unit: string | undefined): boolean => CONTAINERS.includes(unit ?? '');
export const isTin = (unit: string | undefined): boolean => unit === 'tin' || unit === 'can';
export const isLength = (unit: string | undefined): boolean => unit === 'cm' || unit === 'in';
export const isMetric = (unit: string | undefined): boolean => /^(k?g|[mcd]?l|cm)$/.test(unit ?? '');

/** American recipes write a tablespoon as T and a teaspoon as t. */
export const unitSpelled = (spelling: string): string | undefined =>
  spelling === 'T' ? 'tbsp' : UNITS_BY_SPELLING.get(spelling.toLowerCase());

/** A pattern for every spelling of the units that pass, the longest first. */
export const spellingsOf = (passes: (unit: string) => boolean): string =>
  [...UNITS_BY_SPELLING]
    .flatMap(([spelling, unit]) => (passes(unit) ? spelling.replace('.', '\\.') : []))
    .sort((a, b) => b.length - a.length)
    .join('|');

/** How many of `to` one `from` is. Undefined if they measure different things. */
export function unitRatio(from: string | undefined, to: string | undefined): number | undefined {
  if (from === to || [from, to].every(isTin)) return 1;
  const [a, b] = [MEASURES.get(from ?? ''), MEASURES.get(to ?? '')];
  return a?.worth && b?.worth && a.scale === b.scale ? a.worth / b.worth : undefined;
}

export function wordUnit(unit: string, isMany: boolean): string {
  // At a glance, "2 l" is 21.
  const word = unit === 'l' ? 'litre' : unit;
  const isAbbreviated = isMeasure(word) && !/^(cup|pint|quart|gallon)$/.test(word);
  return isMany && !isAbbreviated ? pluralize(word) : word;
}
