import { MAX_ITEM_LENGTH } from '../quantities/item';
import { linesOf, phrasesIn, splitAtAnd } from '../quantities/lines';

/** Not the "get" of "when you get home". */
const ASKING =
  /^.*?(?:(?<!\b(?:when|if|once) \w+ )\b(?:needs?(?! to )|get|buy|bring|grab|add|pick up|forget|out of|low on|no(?= .* left))(?: me| us)?:?|:) /i;
const CIRCUMSTANCE =
  /(?:^| )(?:when|if|while|before|because|on (?:your|the) way|(?:for )?(?:today|tonight|tomorrow))\b.*/i;
const PADDING =
  /^(?:(?:and|also|some|more|the|please) )+|(?:,? (?:please|pls|too|as well|thanks|left|x+)\b|[.!?\s\p{Extended_Pictographic}]|\ufe0f)+$/giu;

const withoutPadding = (text: string): string => text.replaceAll(PADDING, '');

/** A first guess at what a message asks for, one thing a line, for its reader to correct. */
export function thingsAskedFor(message: string): string[] {
  const lines = linesOf(message);
  const [line = ''] = lines;
  if (lines.length !== 1 || line.length > MAX_ITEM_LENGTH) return lines;
  const sentences = line.split(/[!?]+ |\. (?=[A-Z])/);
  const requests = ASKING.test(line)
    ? sentences.filter((sentence) => ASKING.test(sentence) || /^(?:and|also) /i.test(sentence))
    : sentences;
  return requests
    .flatMap((sentence) => splitAtAnd(withoutPadding(sentence.replace(ASKING, ''))))
    .flatMap(phrasesIn)
    .flatMap(
      (thing) => withoutPadding(thing.replace(ASKING, '').replace(CIRCUMSTANCE, '').replace(/,$/, '')) || [],
    );
}
