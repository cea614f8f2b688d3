import { csvOf, mustRead } from '@friends/dev/harness/splitwise';
import { dsvFormat } from 'd3-dsv';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { guarded, unguarded } from '../src/splitwise/cells';
import { readExport } from '../src/splitwise/readExport';
import { oneLine } from '../src/text';

const NAMES = ['Ana Silva', 'Zoë', 'Kim'];
const CLEAN = csvOf(NAMES, [
  '2026-02-03,"Rent, February",Rent,2400.00,EUR,1600.00,-800.00,-800.00',
  '2026-02-21,Café,Dining out,10.00,EUR,-3.33,6.67,-3.34',
  '2026-03-01,Kim paid Ana S.,Payment,1200.50,USD,-1200.50,0.00,1200.50',
  '',
  '2026-03-02,Total balance, , ,EUR,1596.67,-793.33,-803.34',
  '2026-03-02,Total balance, , ,USD,-1200.50,0.00,1200.50',
]);
const TABLE = dsvFormat(',').parseRows(CLEAN);

const saved = (separator, change = (cell) => cell) =>
  dsvFormat(separator).formatRows(TABLE.map((row) => row.map(change)));
const numbers =
  (locale, options = {}) =>
  (cell) =>
    /^-?\d+\.\d\d$/.test(cell) ? Number(cell).toLocaleString(locale, options) : cell;
const dates =
  (locale, options = {}) =>
  (cell) =>
    cell.startsWith('2026')
      ? new Date(cell).toLocaleDateString(locale, { timeZone: 'UTC', ...options })
      : cell;

test('an export is read as its bills and payments', () => {
  expect(readExport(CLEAN)).toMatchObject({
    names: NAMES,
    lines: [
      {
        date: '2026-02-03',
        what: 'Rent, February',
        category: 'rent',
        amount: 240_000,
        nets: [160_000, -80_000, -80_000],
      },
      { date: '2026-02-21', what: 'Café', category: 'eatingOut', currency: 'EUR', nets: [-333, 667, -334] },
      { date: '2026-03-01', category: 'payment', amount: 120_050, currency: 'USD' },
    ],
  });
});

test.each(
  Object.entries({
    'tabs and CRLF': saved('\t').replaceAll('\n', '\r\n'),
    'dropped zeros': saved(',', numbers('en', { useGrouping: false })),
    'thousands separators': saved(',', numbers('en')),
    'semicolons and German numbers': saved(';', numbers('de')),
    'Swedish numbers': saved(';', numbers('sv', { minimumFractionDigits: 2 })),
    'French numbers in Windows-1252': saved(';', numbers('fr')).replaceAll('\u202f', '\ufffd'),
    'Swiss numbers': saved(';', numbers('de-CH')),
    'an accountant’s format': saved(
      ',',
      numbers('en', { style: 'currency', currency: 'USD', currencySign: 'accounting' }),
    ),
    exponents: saved(',', numbers('en', { notation: 'scientific', maximumFractionDigits: 8 })),
    'British dates': saved(',', dates('en-GB')),
    'short American dates': saved(',', dates('en-US', { dateStyle: 'short' })),
    'German dates': saved(';', dates('de', { dateStyle: 'short' })),
    'Hungarian dates': saved(';', dates('hu')),
    'dates in words': saved(',', dates('en-US', { dateStyle: 'full' })),
    'times of day': CLEAN.replaceAll(/^[\d-]{10}/gm, '$& 00:00:00'),
    'day numbers': CLEAN.replaceAll(/^[\d-]{10}/gm, (date) => String(Date.parse(date) / 86_400_000 + 25_569)),
    'a title, empty rows and a remark': `sep=;\nOur flat, 2026;;\n;;;\n${saved(';')}\n;;;\nChecked by Bo;;`,
    'German words': CLEAN.replace(
      /^.*Currency/,
      'Wohnung\nDatum,Beschreibung,Kategorie,Kosten,W\ufffdhrung',
    ).replace('Payment', 'Zahlung'),
    'a column of remarks': CLEAN.replaceAll(/.$/gm, '$&,seen'),
    'accents as separate characters': CLEAN.normalize('NFD'),
  }),
)('saved again with %s, it gives the same lines with the same ids', (_, text) => {
  expect(text).not.toBe(CLEAN);
  expect(readExport(text)).toEqual(readExport(CLEAN));
});

const tea = (date) => `${date},Tea,General,2,EUR,1,-1,0`;

test.each(
  [
    ['', /is empty/],
    ['Name,Phone\nAna,0612345678', /isn’t a Splitwise export/],
    [CLEAN.replace(/^.*\n/, ''), /isn’t a Splitwise export/],
    [csvOf(NAMES, []), /no expenses/],
    [CLEAN.replace('é', '\ufffd'), /^Row 4: .*UTF-8/],
    [CLEAN.replace('6.67', '#VALUE!'), /^Row 4: “#VALUE!” isn’t an amount/],
    [CLEAN.replace('6.67', '6.7'), /^Row 4: .*don’t add up to zero/],
    [CLEAN.replace('2400.00', '24.00'), /^Row 3: .*more than the cost/],
    [CLEAN.replace('2400.00', '2400000.00'), /^Row 3: The limit is €1,000,000.00/],
    [CLEAN.replace('USD', 'BTC'), /^Row 5: “BTC”/],
    [CLEAN.replace('02-21', '02-30'), /^Row 4: “2026-02-30” isn’t a date/],
    [CLEAN.replace(/.*Café.*\n/, ''), /^Row 6: .*don’t add up to it for Ana Silva in EUR/],
    [csvOf(NAMES, ['01/02/2026', '03/04/2026'].map(tea)), /^Row 3: .*which is the day/],
    [csvOf(NAMES, Array(20_001).fill(tea('2026-01-01'))), /more than 20,000 rows/],
  ].map(([text, cause]) => [cause, text]),
)('a file is refused with %s', (cause, text) => {
  expect(readExport(text).error).toMatch(cause);
});

test('dates that could be read either way are read in the way that keeps them in order', () => {
  const { lines } = mustRead(csvOf(NAMES, ['1/12/2026', '2/3/2026'].map(tea)));
  expect(lines.map(({ date }) => date)).toEqual(['2026-01-12', '2026-02-03']);
});

test('hundredths of a yen are rounded without drifting', () => {
  const { lines } = mustRead(
    csvOf(NAMES, Array(300).fill('2026-01-01,Ramen,General,1000.00,JPY,666.67,-333.33,-333.34')),
  );
  expect(NAMES.map((_, column) => lines.reduce((sum, { nets }) => sum + nets[column], 0))).toEqual([
    200_001, -99_999, -100_002,
  ]);
});

test('two people of one name are told apart, and a long description is kept whole in the note', () => {
  const long = '🌮'.repeat(60);
  const { names, lines } = mustRead(csvOf(['Alex', 'alex'], [`2026-01-01,${long},General,2,EUR,1,-1`]));
  expect([names, lines[0].what, lines[0].remark]).toEqual([
    ['Alex', 'alex (2)'],
    `${'🌮'.repeat(49)}…`,
    long,
  ]);
});

test.each([
  '=1+1',
  '+31 6 1234',
  '-5 off',
  '@SUM(A1)',
  '＝1',
  '007',
  '1/2',
  '1e5',
  'March 2027',
  '12:30 pm',
  'TRUE',
])('a spreadsheet is kept from reading %s as anything but text', (text) =>
  expect(guarded(`\t${text}`)).toBe(`'${text}`),
);

test('ordinary text is exported as it is, no cell can start a formula, and all of it is read back', () => {
  const ordinary = ['2 beers', '’t Hoekje', "'t Hoekje", 'May', 'Tea; cake'];
  expect(ordinary.map(guarded)).toEqual(ordinary);
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...`=-@;'" \n0a`.split(''), 'true', 'May') }), (text) => {
      expect(guarded(text)).not.toMatch(/(^|[;\n])[" ]*[=\-@]/);
      expect(unguarded(guarded(text))).toBe(oneLine(text));
    }),
    { seed: 8, numRuns: 2000 },
  );
});
