const PARTICIPLE = String.raw`(?:\w{2,}[^e\W]ed|cut|torn|beaten|ground|frozen|split|broken|left|kept)`;
const OPENERS = String.raw`to|for|plus|or|such|like|at|about|approx\w*|around|each|from|with|without|in|into|on|if|as|any|e\.g|cut|torn|optional|preferably|ideally|very|well|(?:fine|rough|thin|thick|coarse|light|fresh|slight)ly|room`;

/** "Chopped" or "seeds removed" is a remark, but "chopped tomatoes" is a thing. */
const REMARK = new RegExp(
  String.raw`^(?:\(|(?:${OPENERS})\b|(?:[\w-]+ ){0,4}(?:${PARTICIPLE}|only|on|off|in|whole)(?:$|[,;.]| \(| (?:${OPENERS}|and|then|but|\w+(?:wise|ways|ly)|fine|thin|coarse|overnight)\b))`,
  'i',
);

/** A name goes on after such a word, as in "boneless, skinless thighs". */
const ADJECTIVE =
  /(?:less|[^e]ed|large|medium|small|ripe|fresh|firm|mild|cold|warm|hot|raw|lean|thin|thick|whole|soft|sweet|dry|good|-in|-on)$/i;

/** Each comma that ends a phrase: not one in a number, in brackets or between adjectives. */
export function breaksIn(line: string): { at: number; startsRemark: boolean }[] {
  return [...line.matchAll(/[,;](?![^(]*\))/g)].flatMap(({ index: at }) => {
    const [before, after] = [line.slice(0, at), line.slice(at + 1)];
    const startsRemark = REMARK.test(after.trim());
    const goesOn = (/\d$/.test(before) && /^\d/.test(after)) || (ADJECTIVE.test(before) && !startsRemark);
    return goesOn ? [] : { at, startsRemark };
  });
}

/** Parts "onions (red if possible), sliced" into "onions" and the rest. */
export function splitRemarks(text: string): { name: string; remarks: string[] } {
  const isAName = (words: string): boolean => words.includes(' ') || !ADJECTIVE.test(words);
  const end = breaksIn(text).find(({ at }) => isAName(text.slice(0, at)))?.at;
  const [phrase, later] = end ? [text.slice(0, end), text.slice(end + 1)] : [text, ''];
  const [, name = phrase, aside = ''] = /^([^(]+?) ?\(([^()]*)\)$/.exec(phrase.trim()) ?? [];
  return { name: name.trim(), remarks: [aside.trim(), later.trim()].filter(Boolean) };
}
