import { startTestServer } from '@friends/dev/harness/testServer';
import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { afterAll, expect, test } from 'vitest';
import { readPhoneNumber } from '../../src/signIn/phoneNumber';
import { refusal } from '../http/post';
import { email, phone, signInApi } from './signInApi';

const server = await startTestServer({});
afterAll(() => server.dispose());
const api = signInApi(server);

test.each([
  [email('  Ana@Example.ORG \n'), 'ana@example.org'],
  [email('\u200Bana@example.org\u00A0'), 'ana@example.org'],
  [email('ａｎａ＠ｅｘａｍｐｌｅ．ｏｒｇ'), 'ana@example.org'],
  [email('Ana Díaz <ana@example.org>'), 'ana@example.org'],
  [email('mailto:ana@example.org'), 'ana@example.org'],
  [email("o'neil+flat@example.org"), "o'neil+flat@example.org"],
  [email('o’neil@example.org'), "o'neil@example.org"],
  [email('ana@Bücher.example'), 'ana@xn--bcher-kva.example'],
  [phone('06 1234 5678', 'NL'), '+31612345678'],
  [phone('06-12345678', 'nl'), '+31612345678'],
  [phone('+31 (0)6 12345678', 'US'), '+31612345678'],
  [phone('(+31) 6 12345678'), '+31612345678'],
  [phone('0031 6 12345678', 'DE'), '+31612345678'],
  [phone('0031 6 12345678', 'US'), '+31612345678'],
  [phone('0031612345678'), '+31612345678'],
  [phone('011 31 6 12345678', 'US'), '+31612345678'],
  [phone('0011 31 6 12345678', 'AU'), '+31612345678'],
  [phone('+31612345678', 'ZZ'), '+31612345678'],
  [phone('tel:+31612345678'), '+31612345678'],
  [phone('\u202A+1 (201) 555\u20110123\u202C'), '+12015550123'],
  [phone('٠٥٠ ١٢٣ ٤٥٦٧', 'AE'), '+971501234567'],
  [phone('+54 9 11 2345-6789'), '+5491123456789'],
  [phone('+54 11 2345-6789'), '+5491123456789'],
  [phone('011 15-2345-6789', 'AR'), '+5491123456789'],
  [phone('11 2345 6789', 'AR'), '+5491123456789'],
  [phone('+54 351 234-5678'), '+5493512345678'],
  [phone('+52 1 222 123 4567'), '+522221234567'],
])('%j is %s', async (typed, clean) => {
  const code = await api.getCode(typed);

  expect(server.inbox.codes[0].to).toBe(clean);
  expect((await api.verify({ channel: typed.channel, address: clean }, code)).status).toBe(200);
});

test.each([
  email('ana'),
  email('ana@example'),
  email('ana maria@example.org'),
  email('ana@example.org, ben@example.org'),
  email('ana@example.org\r\nBcc: ben@example.org'),
  email('ana@example.org/path'),
  email('ana@127.0.0.1'),
  phone('0612345678'),
  phone('06 1234', 'NL'),
  phone('+31612345678, +31687654321'),
  phone('+31612345678 / +31687654321'),
  phone('ana@example.org', 'NL'),
])('%j is refused and gets no code', async (typed) => {
  const sent = server.inbox.codes.length;

  expect(await api.request(typed)).toMatchObject(refusal(400, `bad_${typed.channel}`));
  expect(server.inbox.codes).toHaveLength(sent);
});

test('every country’s mobile number reads the same at home, with + and with 00, wherever the reader is', () => {
  const country = fc.constantFrom(...getCountries());
  const property = fc.property(country, country, (home, elsewhere) => {
    const example = getExampleNumber(home, examples);
    const international = example.formatInternational();

    expect(readPhoneNumber(example.formatNational(), home)).toBe(example.number);
    expect(readPhoneNumber(international, elsewhere)).toBe(example.number);
    expect(readPhoneNumber(international.replace('+', '00'))).toBe(example.number);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
