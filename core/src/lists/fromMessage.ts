import { MAX_ITEM_LENGTH } from '../quantities/item';
import { linesOf, phrasesIn } from '../quantities/lines';

const ASKING = /^.*(?:\b(?:needs?|get|buy|bring|grab|add|pick up|out of|low on)(?: me| us)?:?|:) /i;
const PADDING =
  /^(?:(?:and|also|some|more|the|please) )+|(?:,? (?:please|pls|too|as well|thanks))*[.!?\s]*$/gi;

/** A first guess at what a message asks for, one thing a line, for its reader to correct. */
export function thingsAskedFor(message: string): string[] {
  const lines = linesOf(message);
  const [line = ''] = lines;
  if (lines.length !== 1 || line.length > MAX_ITEM_LENGTH) return lines;
  const sentences = line.split(/[!?]+ |\. (?=[A-Z])/);
  const requests = sentences.filter((sentence) => ASKING.test(sentence));
  return (requests.length > 0 ? requests : sentences)
    .flatMap((sentence) =>
      sentence
        .replace(ASKING, '')
        .replaceAll(PADDING, '')
        .split(/,? (?:and|&) /),
    )
    .flatMap(phrasesIn)
    .flatMap((thing) => thing.replaceAll(PADDING, '') || []);
}
