import { groupBy } from '../collections';
import type { Currency } from '../money/currency';
import { currencyOfMark } from '../money/marks';
import type { Line } from './layout';
import { roleOf } from './roles';

// Its words for tax, its postcode or its telephone number tell where a receipt is from. Recognition does not know the euro sign.
const ORIGINS: [RegExp, currencies: string][] = [
  [/sdn\.? ?bhd|malaysia/, 'MYR'],
  [/\babn\b/, 'AUD'],
  [/\bjalan\b/, 'MYR IDR SGD'],
  [/\b(hst|tvq)\b|(ab|bc|mb|nb|nl|ns|on|pe|qc|sk),? ?[a-z]\d[a-z] ?\d[a-z]\d\b/, 'CAD'],
  [/\bche-?\d{3}/, 'CHF'],
  [/\bcvr\b|\bi ?alt\b|\bat ?betale/, 'DKK'],
  [/\bmva\b/, 'NOK'],
  [/att ?betala|kvitto/, 'SEK'],
  [/\bptu\b|fiskalny/, 'PLN'],
  [/\bdph\b/, 'CZK EUR'],
  [/osszesen|fizetendo/, 'HUF'],
  [/toplam/, 'TRY'],
  [/\bgstin\b/, 'INR'],
  [/\.co\.uk\b|\bvat\b.{0,16}\b(gb ?\d|\d{3} \d{4} \d\d\b)/, 'GBP'],
  [/[a-z], ?[a-z]{2}\.? ?\d{5}(-\d{4})?$/m, 'USD'],
  [/\bmoms\b/, 'SEK DKK'],
  [/\b(btw|alv)\b|totaal|yhteensa/, 'EUR'],
  [/mwst|\bust\b|summe\b/, 'EUR CHF'],
  [/tva|ttc/, 'EUR CHF RON MAD TND DZD XOF XAF XPF'],
  [/\biva\b|\btotale\b/, 'EUR CHF MXN ARS CLP COP UYU'],
  [/(\([2-9]\d\d\) ?|\b[2-9]\d\d-)\d{3}-\d{4}\b/, 'USD CAD'],
];

/** Words and tax letters that are also the name of a currency. */
const LOOKALIKE = /^([a-z]|all|top|cup|pen|try|mad|bob|sos|gel|mop|bhd|ft|fr|tl|cg)$/;
const SIGN = /(\b[a-z]{1,2})?\p{Sc}/gu;
const MARK = new RegExp(`${SIGN.source}|\\p{L}+`, 'gu');

/** Null if nothing on the receipt tells. Where a sign fits several, as `$` does, `usual` goes first. */
export function findCurrency(lines: Line[], usual: Currency): Currency | null {
  const texts = lines.map(({ folded }) => folded);
  const local = ORIGINS.find(([words]) => words.test(texts.join('\n')))?.[1].split(' ') ?? [];
  const expected = local.includes(usual) ? [usual, ...local] : local;

  const besideSums = texts
    .filter(
      (text) => /\d/.test(text) && ['subtotal', 'total', 'final', 'card', 'cash'].includes(roleOf(text)),
    )
    .flatMap((text) => text.match(MARK) ?? []);
  const signs = texts.flatMap((text) => text.match(SIGN) ?? []);
  // One sign alone may be a misread S or 5.
  const marked = [...besideSums, ...(signs.length > 1 ? signs : [])]
    .filter((mark) => !LOOKALIKE.test(mark))
    .flatMap(
      (mark) =>
        expected.find((each) => currencyOfMark(mark, each) === each) ?? currencyOfMark(mark, usual) ?? [],
    );
  const [commonest = []] = [...groupBy(marked, (currency) => currency).values()].sort(
    (a, b) => b.length - a.length,
  );
  const isOutweighed = expected.length > 0 && commonest.length < 2;
  return marked.find((each) => local.includes(each)) ?? (isOutweighed ? expected : commonest)[0] ?? null;
}
