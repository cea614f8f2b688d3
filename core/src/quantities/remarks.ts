import { AMOUNT } from './amounts';
import { LAST_INSTRUCTION } from './descriptions';

const PARTICIPLE = String.raw`(?:\w{2,}[^e\W]ed|cut|torn|beaten|ground|frozen|split|broken|left|kept)`;
const OPENERS = String.raw`to|for|plus|or|such|like|at|about|approx\w*|around|each|from|with|without|in|into|on|if|as|any|e\.g|cut|torn|optional|preferably|ideally|very|well|(?:fine|rough|thin|thick|coarse|light|fresh|slight)ly|room`;
const VARIETY = 'red|white|green|brown|black|plain|wholemeal|organic|large|medium|small|fresh|ripe';

/** "Chopped" or "seeds removed" is a remark, but "chopped tomatoes" is a thing. */
const REMARK = new RegExp(
  String.raw`^(?:\(|(?:${OPENERS})\b|(?:${VARIETY})(?:$|,| or )|(?:[\w-]+ ){0,4}(?:${PARTICIPLE}|only|on|off|in|whole)(?:$|[,;.]| \(| (?:${OPENERS}|and|then|but|\w+(?:wise|ways|ly)|fine|thin|coarse|overnight)\b))`,
  'i',
);

/** A name goes on after such a word, as in "boneless, skinless thighs". */
const ADJECTIVE =
  /(?:less|[^e]ed|large|medium|small|ripe|fresh|firm|mild|cold|warm|hot|raw|lean|thin|thick|whole|soft|sweet|dry|good|-in|-on)$/i;
const BEFORE_ADJECTIVE = new RegExp(`^(?:${AMOUNT}|(?:an?|about|very)$)|ly$`, 'i');

/** Each comma that is not in a number or in brackets. */
function commasIn(line: string): { at: number; startsRemark: boolean; followsAdjective: boolean }[] {
  return [...line.matchAll(/[,;](?![^(]*\))/g)].flatMap(({ index: at }) => {
    const [before, after] = [line.slice(0, at), line.slice(at + 1)];
    if (/\d$/.test(before) && /^\d/.test(after)) return [];
    return { at, startsRemark: REMARK.test(after.trim()), followsAdjective: ADJECTIVE.test(before) };
  });
}

/** The commas between things. An adjective after its noun, as in "milk semi-skimmed, eggs", ends one. */
export function breaksIn(line: string): number[] {
  const breaks: number[] = [];
  for (const { at, startsRemark, followsAdjective } of commasIn(line)) {
    const [opening = ''] = /[^ ,;]+/.exec(line.slice(breaks.at(-1), at)) ?? [];
    const goesOn = followsAdjective && (ADJECTIVE.test(opening) || BEFORE_ADJECTIVE.test(opening));
    if (!startsRemark && !goesOn) breaks.push(at);
  }
  return breaks;
}

/** Parts "onions (red if possible), sliced" into "onions" and the rest. */
export function splitRemarks(text: string): { name: string; remarks: string[] } {
  const isAName = (words: string): boolean => words.includes(' ') || !ADJECTIVE.test(words);
  const end = commasIn(text).find(
    ({ at, startsRemark, followsAdjective }) =>
      (startsRemark || !followsAdjective) && isAName(text.slice(0, at)),
  )?.at;
  const [phrase, later] = end ? [text.slice(0, end), text.slice(end + 1)] : [text, ''];
  const [, words = phrase, aside = ''] = /^([^(]+?) ?\(([^()]*)\)$/.exec(phrase.trim()) ?? [];
  const [, before = '', after = ''] = LAST_INSTRUCTION.exec(words.trim()) ?? [];
  const [name, instruction] = before && isAName(before) ? [before, after] : [words.trim(), ''];
  return { name, remarks: [instruction, aside.trim(), later.trim()].filter(Boolean) };
}
