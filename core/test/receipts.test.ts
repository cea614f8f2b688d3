import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { prefill } from '../src/receipts/prefill';
import { readReceipt } from '../src/receipts/readReceipt';

const NOW = Date.UTC(2027, 0, 9, 12);

/** `;` ends a line, and `|` parts its left from its right. `slopeAt` curls the paper. */
function phrasesOf(receipt, slopeAt = () => 0) {
  return receipt.split(';').flatMap((line, index) =>
    line.split('|').map((text, column) => {
      const width = 10 * text.length;
      const x = column === 0 ? width / 2 : 600 - width / 2;
      const slope = slopeAt(index);
      return { text, confidence: 0.97, x, y: 24 * index + slope * x, width, height: 20, slope };
    }),
  );
}

const read = (receipt, expected = 'EUR') => readReceipt(phrasesOf(receipt), expected, NOW);

describe('the total', () => {
  test.each([
    [
      'German',
      'Brot|3,49 B;Käse|8,98 B;SUMME EUR|12,47;Geg. BAR|20,00;Rückgeld|7,53;MwSt 7%|0,82;Netto|11,65',
      1247,
      'EUR',
    ],
    ['Swiss', "Velo|1'249.-;Helm|51.00;Total CHF|1'300.00;davon MWST 8.1%|97.41", 130000, 'CHF'],
    [
      'Dutch',
      'Subtotaal|25,10;Korting|2,00;Totaal|23,10;Uw voordeel totaal|2,00;PINNEN|23,10;BTW 9%|1,91',
      2310,
      'EUR',
    ],
    [
      'French',
      'Total HT|1 037,73;TVA 10%|103,77;Total TTC|1 141,50;Espèces|1 150,00;Rendu|8,50',
      114150,
      'EUR',
    ],
    [
      'Spanish',
      'Base imponible|16,73;IVA 10%|1,67;TOTAL IVA INCLUIDO|18,40;Efectivo|50,00;Cambio|31,60',
      1840,
      'EUR',
    ],
    [
      'Italian',
      'Pizza|9,00;Coperto|2,00;TOTALE COMPLESSIVO|11,00;di cui IVA|1,00;Contanti|20,00;Resto|9,00',
      1100,
      'EUR',
    ],
    [
      'Portuguese',
      'Bica|0,90;Nata|1,40;Total a pagar|2,30;Numerário|5,00;Troco|2,70;Total IVA|0,26',
      230,
      'EUR',
    ],
    ['Swedish', 'Summa|248,60;Öresavrundning|0,40;Att betala|249,00 kr;Varav moms|49,80', 24900, 'SEK'],
    ['Norwegian', 'Melk|24,90;Ost|99,00;Sum 2 varer|123,90;Bank|123,90;Herav MVA|16,16', 12390, 'NOK'],
    ['Danish', 'Smør|25,95;Øl|60,00;I ALT|85,95 kr;Heraf moms|17,19', 8595, 'DKK'],
    ['Finnish', 'Leipä|3,40;Kahvi|5,50;YHTEENSÄ|8,90;Käteinen|10,00;Takaisin|1,10', 890, 'EUR'],
    ['Japanese', 'Ramen|¥980;Gyoza|¥300;合計|¥1,280;現金|¥2,000;お釣り|¥720', 1280, 'JPY'],
    ['Czech', 'Guláš|1 190 Kč;Voda|60 Kč;CELKEM|1 250 Kč', 125000, 'CZK'],
  ])('on %s receipts', (_, receipt, total, currency) => {
    expect(read(receipt, 'GBP')).toMatchObject({ total, currency });
  });

  test.each([
    ['counts a tip that was added', 'Amount|40.00;Tip|8.00;Total|48.00', 4800],
    ['leaves out suggested tips', 'Total|40.00;18% Tip 7.20 Total|47.20;20% Tip 8.00 Total|48.00', 4000],
    ['is what was paid after rounding', 'Total incl. GST|65.72;Rounding|-0.02;TOTAL|65.70', 6570],
    [
      'is the whole bill when a gift card paid a part',
      'Subtotal|46.00;Tax|4.00;Total|50.00;Gift card|30.00;Balance due|20.00',
      5000,
    ],
    [
      'is not the sum of a tax table',
      'Total|100.90;Cash|101.00;Change|0.10;Tax summary;Total 95.17|5.73',
      10090,
    ],
    [
      'is not a count, a saving or a rate',
      'Total items|3;Total savings|40.00;Total|12.50;Tax rate|19.00%',
      1250,
    ],
    ['is not the tax that it includes', 'Total|18.90;Total includes GST|1.72', 1890],
    ['may be below the subtotal', 'Subtotal|30.00;Bonus|5.00;Total|25.00', 2500],
    ['may stand under its label', 'Soup|6.50;TOTAL;6.50', 650],
    ['needs no label if the lines add up to it', 'Sub/Tt1|12.67;Tax|1.11;TO GO|13.78', 1378],
    ['survives misread letters', 'Tea|2.80;T0TAI|1O.4O', 1040],
    ['follows from cash and change if it is torn off', 'Cash|50.00;Change|31.10', 1890],
    [
      'follows from the lines above if it lost a digit',
      'Pizza|49.50;Subtotal|49.50;Tax|2.97;Total|2.47',
      5247,
    ],
    [
      'is not one whose currency sign was read as a digit',
      'Subtotal|49.50;Tax|2.97;Total|852.47;Visa|52.47',
      5247,
    ],
  ])('%s', (_, receipt, total) => {
    expect(read(receipt).total).toBe(total);
  });

  test.each([
    ['two totals disagree', 'Total|23.10;Table 4;Total|28.10', [2810, 2310]],
    ['the subtotal is far from the total', 'Subtotal|1.90;Tax|4.68;Total|56.58', [658, 5658]],
    ['a digit of it or of the tax is wrong', 'Subtotal|51.90;Tax|4.68;Total|58.58', [5858, 5658]],
    ['only prices are in the photo', 'Soup|6.50;Steak|24.00;Wine|7.25', [2400, 725, 650]],
    ['the photo ends after the tax', 'Soup|6.50;Steak|24.00;Subtotal|30.50;Tax|2.44', [3294, 3050]],
  ])('is left open, with the likely amounts, when %s', (_, receipt, likely) => {
    const found = read(receipt);
    expect(found.total).toBeNull();
    expect(found.likely.slice(0, likely.length)).toEqual(likely);
  });

  test('is left open when it was barely legible and nothing bears it out', () => {
    const phrases = phrasesOf('Taxi;Total|23.10').map((phrase) => ({ ...phrase, confidence: 0.7 }));
    expect(readReceipt(phrases, 'EUR', NOW)).toMatchObject({ total: null, likely: [2310] });
  });

  test('of any bill that adds up is found, on curled paper and in any order of recognition', () => {
    const bills = fc.record({
      prices: fc.array(fc.integer({ min: 100, max: 9000 }), { minLength: 1, maxLength: 25 }),
      taxRate: fc.constantFrom(0, 0.06, 0.0875, 0.21),
      point: fc.constantFrom('.', ','),
      isCash: fc.boolean(),
      curl: fc.integer({ min: -5, max: 5 }),
    });
    fc.assert(
      fc.property(bills, ({ prices, taxRate, point, isCash, curl }) => {
        const line = (label, amount) => `${label}|${(amount / 100).toFixed(2).replace('.', point)}`;
        const subtotal = prices.reduce((sum, price) => sum + price);
        const total = Math.round(subtotal * (1 + taxRate));
        const handed = Math.ceil(total / 5000) * 5000;
        const lines = [
          ...prices.map((price) => line('Something nice', price)),
          line('Subtotal', subtotal),
          line('Tax', total - subtotal),
          line('Total', total),
          ...(isCash ? [line('Cash', handed), line('Change', handed - total)] : [line('Visa', total)]),
        ];
        const phrases = phrasesOf(lines.join(';'), (index) => (curl * index) / 1000).reverse();
        expect(readReceipt(phrases, 'EUR', NOW).total).toBe(total);
      }),
      { seed: 8, numRuns: 150 },
    );
  });
});

test.each([
  ['Total|$12.50', 'CAD', 'CAD'],
  ['Total|$12.50', 'EUR', 'USD'],
  ['Total|$120.50;IVA|16.62', 'EUR', 'MXN'],
  ['Total|R$ 12,50', 'EUR', 'BRL'],
  ['Summe|12,50;MwSt|2,00', 'CHF', 'CHF'],
  ['Summe|$12,50;MwSt|2,00', 'GBP', 'EUR'],
  ['TOP UP ALL CARDS|12.50;Total|12.50', 'GBP', null],
])('“%s” in a group that uses %s is in %s', (receipt, expected, currency) => {
  expect(read(receipt, expected).currency).toBe(currency);
});

test.each([
  ['08.01.2027 12:31', 'EUR', '2027-01-08'],
  ['03/11/26', 'EUR', '2026-11-03'],
  ['03/11/26', 'USD', '2026-03-11'],
  ['5/26/202612:53 PM', 'EUR', '2026-05-26'],
  ['26/02/2608:28', 'EUR', '2026-02-26'],
  ['2026-12-04', 'USD', '2026-12-04'],
  ['3. März 2026', 'EUR', '2026-03-03'],
  ['4 de diciembre de 2026', 'EUR', '2026-12-04'],
  ['Dec 24, 2026', 'EUR', '2026-12-24'],
  ['Return by 07.02.2027;08.01.2027', 'EUR', '2027-01-08'],
  ['31.02.2026', 'EUR', null],
  ['Tel 01.02.20.11.21', 'EUR', null],
])('“%s” on a receipt in %s is the date %s', (printed, currency, date) => {
  expect(read(`${printed};Total|9.00`, currency).date).toBe(date);
});

test.each([
  ['*** CAFÉ DE LA GARE ***;12 Rue Haute', 'Café De La Gare'],
  ['Customer copy;Welcome to Joe’s Diner', 'Joe’s Diner'],
  ['Bäckerei Müller GmbH & Co. KG', 'Bäckerei Müller'],
  ['TAX INVOICE;Tel: 555 0100', null],
])('under “%s” the shop is %s', (head, merchant) => {
  expect(read(`${head};Total|9.00`).merchant).toBe(merchant);
});

test.each(['EUR', 'JPY'])('text that is no receipt gives nothing to a group that uses %s', (expected) => {
  const nothing = { total: null, likely: [], currency: null, date: null, merchant: null };
  expect(read('Summer fair;12.06.2026 at 14:00;All welcome', expected)).toEqual(nothing);
  expect(readReceipt([], expected, NOW)).toEqual(nothing);
});

describe('filling in a bill', () => {
  const defaults = { currency: 'EUR', date: '2027-01-09' };
  const blank = { description: '', amount: '', ...defaults };
  const scanned = {
    merchant: 'Ramen Ya',
    total: 1280,
    currency: 'JPY',
    date: '2027-01-03',
    expectedCurrency: 'EUR',
  };
  const asRead = { description: 'Ramen Ya', amount: '1280', currency: 'JPY', date: '2027-01-03' };

  test.each([
    ['nothing', {}, asRead],
    [
      'a description and a date',
      { description: 'Lunch', date: '2027-01-01' },
      { amount: '1280', currency: 'JPY' },
    ],
    ['an amount, which keeps its currency', { amount: '8' }, { description: 'Ramen Ya', date: '2027-01-03' }],
    [
      'a currency that the total is not in',
      { currency: 'USD' },
      { description: 'Ramen Ya', date: '2027-01-03' },
    ],
  ])('leaves alone what was typed: %s', (_, typed, filled) => {
    const fields = { ...blank, ...typed };
    expect({ ...fields, ...prefill(scanned, fields, defaults, {}) }).toEqual({ ...fields, ...filled });
  });

  test('changes nothing in a saved bill', () => {
    expect(prefill(scanned, { ...blank, description: 'Lunch', amount: '8.00' }, {}, {})).toEqual({});
  });

  test('leaves nothing of an earlier receipt', () => {
    expect(prefill({ ...read('No receipt'), expectedCurrency: 'JPY' }, asRead, defaults, asRead)).toEqual(
      blank,
    );
  });
});
