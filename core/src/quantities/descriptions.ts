// The words that say how big an ingredient is or what a cook does to it.

const MANNER = '(?:very )?(?:fine|rough|thin|thick|coarse|light|fresh)ly ';
const PREPARED = `(?:${`beaten chopped cored crumbled crushed cubed cut deseeded diced divided drained grated ground
  halved juiced mashed melted minced peeled pitted quartered rinsed shredded sifted sliced snipped softened
  squeezed thawed toasted torn trimmed zested`.replaceAll(/\s+/g, '|')})`;
const STEP = `(?:${MANNER})?${PREPARED}`;
const PURPOSE = String.raw`(?:or )?to (?:taste|serve|garnish)|for (?:\w+ing|garnish)|plus (?:extra|more)|at room temperature`;
/** What is surely a remark, even without a comma before it. */
const INSTRUCTION = String.raw`(?:\w{3,}ed and )?${STEP}(?:(?:,| and|, then)? ${STEP})*(?:,? (?:into|plus|or|to) .*| \w+(?:wise|ways))?|(?:${PURPOSE})\b.*`;
const ONLY_INSTRUCTION = new RegExp(`^(?:${INSTRUCTION})$`, 'i');
export const LAST_INSTRUCTION = new RegExp(`^(.+?)(?: [-–])? (${INSTRUCTION})$`, 'i');
const FIRST_INSTRUCTION = new RegExp(`^(${MANNER}${PREPARED}) (?!and |or )(.+)`, 'i');

export const BIGNESS = String.raw`(?:extra[ -]large|large|lg\.?|medium|small|big|tiny|fat|thin|thick|thumb)(?:[ -]sized?)?`;
const FIRST_SIZE = new RegExp(`^(${BIGNESS}) (?!or |to |free |cut )(.+)`, 'i');

export const isInstruction = (text: string): boolean => ONLY_INSTRUCTION.test(text);

/** Parts "finely chopped parsley", or a counted "large onion", into the thing and the rest. */
export function splitDescription(text: string, isCounted: boolean): { name: string; remarks: string[] } {
  const [, description, name = text] =
    (isCounted && FIRST_SIZE.exec(text)) || FIRST_INSTRUCTION.exec(text) || [];
  return { name, remarks: description ? [description] : [] };
}
