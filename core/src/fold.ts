/** Letters that Unicode does not take apart, as people type them on a keyboard without them. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Not every mark: in Hindi, Thai or Japanese one makes another word.
const ACCENT = /[\u0300-\u036f]|[\u0591-\u05bd\u05bf\u05c1\u05c2]|[\u064b-\u065f\u0670]|\u0640/g;
const UNSEEN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0e|\ufe0f|\p{EMod}/gu;
const NOT_PLAIN = /[`\u0080-\uffff]+/g;

/** Without the differences that nobody searches by: case, accents, width, skin tone and the shape of quotes. */
export const fold = (text: string): string => text.replace(NOT_PLAIN, foldRun).toLowerCase();

function foldRun(run: string): string {
  return run
    .replace(/[‘’‚‛ʼʻ′`´]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT, '')
    .replace(UNSEEN, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    // A flag is two letters. Unless each is closed, two flags side by side hold a third.
    .replace(/\p{RI}{2}/gu, '$&\u200b')
    .normalize('NFC');
}
