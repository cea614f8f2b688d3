import fc from 'fast-check';
import { expect, test } from 'vitest';
import { capOf, CURRENCIES, currencyOfRegion } from '../src/money/currency';
import { readAmount } from '../src/money/readAmount';
import { plainAmount, wordAmount } from '../src/money/words';

test.each([
  [
    'EUR',
    2370,
    [
      '23,70',
      '23.70',
      '23.7',
      ' € 23,70 ',
      '23,70€',
      '23€70',
      'eur 23.70',
      '23.70 Euros',
      '２３．７０',
      '٢٣٫٧٠',
    ],
  ],
  ['EUR', 234560, ['2.345,60', '2,345.60', '2 345,60', '2\u202f345,60\u00a0€', "2'345.60", '2345.6000']],
  ['EUR', 234500, ['2.345', '2,345', '2 345', '2.345,-', '2345.']],
  ['EUR', 50, ['.5', ',50', '0,500', '00.50', '€.50']],
  ['CHF', 120000, ['Fr. 1’200.–', 'CHF 1200']],
  ['CAD', 500, ['$5', 'CA$5', 'C$ 5', '5 dollars']],
  ['INR', 12345678, ['1,23,456.78', 'Rs.123456.78', '₹ 1,23,456.78']],
  ['JPY', 2000, ['2,000', '2.000', '¥2000', '2000円', '2000.00']],
  ['KWD', 1500, ['1.500', '1,5']],
  ['IQD', 25_000_000, ['25,000']],
  ['IDR', 1_400_000_000, ['14,000,000', 'Rp 14.000.000', 'Rp14.000.000,00']],
  ['IDR', 10_000_000_000, ['100000000']],
])('%s %i is read however it is typed', (currency, minor, spellings) => {
  for (const typed of spellings) expect(readAmount(typed, currency), typed).toEqual({ minor });
});

test.each([
  ['EUR', 'The limit is €10,000.00.', ['10,000.01', '9'.repeat(30)]],
  ['JPY', 'The limit is ¥1,000,000.', ['1000001']],
  ['EUR', 'The amount must be more than zero.', ['0', '0,00']],
  ['EUR', 'An amount can’t be negative.', ['-5', '€ −5', '(5.00)']],
  ['EUR', 'EUR has only 2 decimals.', ['0.123', '1234.567', '1,234.567']],
  ['JPY', 'JPY has no decimals.', ['20.5']],
  ['EUR', 'This looks like USD, but the currency is EUR.', ['$5', '5 usd']],
  ['KWD', 'This could be 1.500 or 1500. Type one of those.', ['1,500']],
  [
    'EUR',
    'Type a number, such as 23.70.',
    ['abc', '1.2.3', '1,2,3', '12 50', '1e3', '1e30', '5k', '1.234.56', '3+4', '12:30'],
  ],
  ['EUR', 'Type an amount.', ['', ' ']],
])('in %s, “%s”', (currency, error, spellings) => {
  for (const typed of spellings) expect(readAmount(typed, currency), typed).toEqual({ error });
});

test('an amount is read back from how it is shown, in every currency', () => {
  for (const currency of CURRENCIES)
    for (const minor of [
      capOf(currency),
      ...fc.sample(fc.integer({ min: 1, max: capOf(currency) }), { seed: 8, numRuns: 4 }),
    ])
      for (const shown of [plainAmount(minor, currency), wordAmount(minor, currency)])
        expect(readAmount(shown, currency), shown).toEqual({ minor });
});

test('a region has its currency, and an unknown one the euro', () => {
  expect(['GB', 'JP', 'CW', 'ZZ', undefined].map(currencyOfRegion)).toEqual([
    'GBP',
    'JPY',
    'XCG',
    'EUR',
    'EUR',
  ]);
});
