import { execFileSync } from 'node:child_process';
import { dialledPart } from '@friends/core/discovery/dialledPart';
import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { homeCountry, readPhoneNumber } from '../../src/signIn/phoneNumber';

test.each([
  ['06 12345678 (work)', 'NL', '+31612345678'],
  ['Mum 0031612345678', 'US', '+31612345678'],
  ['+0031612345678', 'US', '+31612345678'],
  ['++31612345678', 'US', '+31612345678'],
  ['#31#0612345678', 'NL', '+31612345678'],
  ['0612345678p123', 'NL', '+31612345678'],
  ['+31612345678,,4321#', 'NL', '+31612345678'],
  ['06·1234·5678', 'NL', '+31612345678'],
  ['1701234567.0', 'DE', '+491701234567'],
  ['044 55 1234 5678', 'MX', '+525512345678'],
  ['+55 11 8765-4321', 'NL', '+5511987654321'],
  ['090ー1234ー5678', 'JP', '+819012345678'],
  ['০১৭১২৩৪৫৬৭৮', 'BD', '+8801712345678'],
  ['3.16123E+10', 'NL', undefined],
  ['555-0123', 'US', undefined],
])('%s in %s is %s, typed or saved', (saved, country, number) => {
  expect(readPhoneNumber(saved, country)).toBe(number);
  expect(readPhoneNumber(dialledPart(saved), country)).toBe(number);
});

test('a contact in national form is read by one’s own number, and its notes stay behind', () => {
  // The four digits of a few islands can't be told from a PIN, so they need their country code.
  const country = fc.constantFrom(
    ...getCountries().filter((code) => getExampleNumber(code, examples).nationalNumber.length > 4),
  );
  const before = fc.constantFrom('', 'Mum ', 'Mobile 2: ', 'мама ');
  const after = fc.constantFrom('', ' (work)', ',,482913#', ' ext. 12', ' 自宅');
  const property = fc.property(country, country, before, after, (home, region, label, note) => {
    const example = getExampleNumber(home, examples);
    const sent = dialledPart(label + example.formatNational() + note);

    expect(sent).toBe(example.formatNational());
    expect(readPhoneNumber(sent, homeCountry(example.number, region))).toBe(example.number);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('`read phone` prints the form used for matching', () => {
  const input = '+54 9 11 2345-6789\r\n+54 11 2345-6789\r\n011 15-2345-6789\r\n112';
  const printed = execFileSync('npm', ['run', '-s', 'read', '--', 'phone', 'AR'], {
    input,
    encoding: 'utf8',
  });

  expect(printed).toBe(`${'{"number":"+5491123456789"}\n'.repeat(3)}{"error":"bad_phone"}\n`);
});
