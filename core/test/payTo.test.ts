import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinGroup, openInvite } from '../src/groups/inviteCommands';
import { leaveGroup, refreshMembership } from '../src/groups/memberCommands';
import { setWayToPay, sharePayTo } from '../src/payTo/commands';
import { requestFor, takes } from '../src/payTo/request';
import { TypedWay } from '../src/payTo/typedWay';
import { myWays, sharedWays } from '../src/payTo/views';
import { setTable } from './table';

const IBAN = 'NL91ABNA0417164300';
const KEY = '123e4567-e12b-12d1-a456-426655440000';
const parse = (type, account, more = {}) =>
  TypedWay.safeParse({ type, account, name: 'João da Conceição', city: 'São Paulo', ...more });
const wayOf = (...typed) => parse(...typed).data;

test.each([
  ['iban', ' nl91 abna 0417 1643 00\n', IBAN],
  ['iban', 'IBAN: NL91-ABNA.0417\u00a01643\u200b00', IBAN],
  ['pix', '123.456.789-09', '123.456.789-09'],
  ['pix', 'CPF: 12345678909', '123.456.789-09'],
  ['pix', '529.982.247-25', '529.982.247-25'],
  ['pix', '(52) 99822-4725', '+5552998224725'],
  ['pix', '11987654321', '+5511987654321'],
  ['pix', '+55 (11) 98765-4321', '+5511987654321'],
  ['pix', '+55 11 98765 43 21', '+5511987654321'],
  ['pix', '12.abc.345/01de-35', '12ABC34501DE35'],
  ['pix', 'Fulano@Exemplo.com', 'fulano@exemplo.com'],
  ['pix', KEY.toUpperCase().replaceAll('-', ''), KEY],
  ['pix', `00020126580014BR.GOV.BCB.PIX0136${KEY}5204000053039865802BR`, KEY],
  ['pix', '00020126330014br.gov.bcb.pix0111529982247255204000053039865802BR', '529.982.247-25'],
  ['upi', 'Ana.S@OKAxis ', 'ana.s@okaxis'],
  ['upi', 'upi://pay?pn=Ana&pa=ana%40ybl&cu=INR', 'ana@ybl'],
  ['paypal', '@AnaS', 'AnaS'],
  ['paypal', 'PayPal.Me/AnaS/25EUR', 'AnaS'],
  ['paypal', 'Pay me at https://www.paypal.com/paypalme/AnaS?country.x=NL', 'AnaS'],
  ['venmo', 'https://account.venmo.com/u/Ana-S', 'Ana-S'],
  ['revolut', 'revolut.me/anas', 'anas'],
  ['own', 'bunq.me/ana/{amount}', 'https://bunq.me/ana/{amount}'],
])('%s typed as %j is kept as %s, and the server reads that the same', (type, typed, kept) => {
  const way = wayOf(type, typed);
  expect(way?.account).toBe(kept);
  expect(TypedWay.parse(way)).toEqual(way);
});

test.each([
  ['iban', 'NL91 ABNA 0417 1643 0', /has 18 characters. This has 17/],
  ['iban', 'NL91 ABNA 0417 1634 00', /typo/],
  ['iban', '0417164300', /two letters/],
  ['iban', 'GB29 NWBK 6016 1331 9268 19', /need the BIC/],
  ['iban', 'CH44 3199 9123 0008 8901 2', /QR-IBAN/],
  ['pix', '123.456.789-01', /typo/],
  ['pix', '111.111.111-11', /typo/],
  ['pix', '119.876.543-21', /typo/],
  ['pix', '52998224725', /CPF or a mobile number/],
  ['upi', 'ana@ybl&am=999', /looks like/],
  ['paypal', 'ana@example.com', /not your e-mail/],
  ['paypal', 'https://notpaypal.me/ana', /PayPal.Me/],
  ['venmo', 'https://venmo.com/code?user_id=123', /username/],
])('%s typed as %j is refused, saying why', (type, typed, why) => {
  expect(parse(type, typed).error?.issues[0].message).toMatch(why);
});

test.each([
  ['iban', IBAN, 1230, 'EUR', `BCD\n002\n1\nSCT\n\nJoão da Conceição\n${IBAN}\nEUR12.30\n\n\nFlat & co`],
  [
    'pix',
    '123.456.789-09',
    1230,
    'BRL',
    '00020126330014br.gov.bcb.pix011112345678909520400005303986540512.305802BR5917JOAO DA CONCEICAO6009SAO PAULO62070503***6304ADFB',
  ],
  [
    'upi',
    'ana@ybl',
    50_000,
    'INR',
    'upi://pay?pa=ana@ybl&pn=Jo%C3%A3o%20da%20Concei%C3%A7%C3%A3o&am=500.00&cu=INR&tn=Flat%20%26%20co',
  ],
  ['paypal', 'ana', 123_450, 'GBP', 'https://paypal.me/ana/1234.50GBP'],
  ['paypal', 'ana', 668, 'JPY', 'https://paypal.me/ana/668JPY'],
  ['venmo', 'ana', 5, 'USD', 'https://venmo.com/ana?txn=pay&amount=0.05&note=Flat%20%26%20co'],
  ['own', 'pay.example/{Amount}?in={currency}', 1500, 'KWD', 'https://pay.example/1.500?in=KWD'],
])('the %s code for %s carries %i of %s', (type, account, amount, currency, code) => {
  const way = wayOf(type, account);
  expect(takes(way, currency)).toBe(true);
  expect(requestFor(way, { amount, currency }, 'Flat & co')).toMatchObject({ code, hasAmount: true });
});

test('no code names an amount in a currency that it can’t carry, and only a web address opens', () => {
  const british = wayOf('iban', 'GB29 NWBK 6016 1331 9268 19', { bic: 'BIC/SWIFT: nwbk gb2l' });
  expect(['GBP', 'EUR', 'USD'].map((currency) => takes(british, currency))).toEqual([true, true, false]);
  expect(requestFor(british, { amount: 100, currency: 'GBP' })).toEqual({});
  expect(requestFor(british).code).toMatch(/SCT\nNWBKGB2L\n.*\nGB29NWBK60161331926819$/);
  expect(
    [wayOf('pix', KEY), wayOf('upi', 'a@ybl'), wayOf('venmo', 'ana')].filter((way) => takes(way, 'EUR')),
  ).toEqual([]);
  expect(requestFor(wayOf('paypal', 'ana'), { amount: 33_333, currency: 'HUF' }).hasAmount).toBe(false);
  expect(requestFor(wayOf('own', 'javascript:alert(1)')).isLink).toBe(false);
});

test('whatever the names hold, an EPC code keeps its fields in place and fits 331 bytes', () => {
  const text = (maxLength) =>
    fc.string({ unit: fc.constantFrom('a', 'é', '漢', '\n', '\r', '\u2028'), maxLength, size: 'max' });
  fc.assert(
    fc.property(text(69), text(200), (name, note) => {
      const { code } = requestFor(
        wayOf('iban', IBAN, { name: `漢${name}` }),
        { amount: 1, currency: 'EUR' },
        note,
      );
      expect(code.split(/[\r\n]/).slice(6, 8)).toEqual([IBAN, 'EUR0.01']);
      expect(code.split('\n').length).toBeLessThanOrEqual(11);
      expect(Buffer.byteLength(code)).toBeLessThanOrEqual(331);
    }),
    { seed: 8 },
  );
});

test('a group has my details from when I share them until I leave, and not again if I come back', () => {
  const { reader, run, newId, groupId, ana, bo } = setTable();
  const shared = () => sharedWays(reader, groupId, bo).map(({ account }) => account);
  const set = (account) => {
    run(bo, setWayToPay, { way: { type: 'paypal', account } });
    run(bo, refreshMembership);
  };
  set('first');
  expect(shared()).toEqual([]);
  run(bo, sharePayTo, { isShared: true });
  set('second');
  expect(shared()).toEqual(['second']);

  run(bo, leaveGroup);
  expect(shared()).toEqual([]);
  const inviteId = newId();
  run(ana, openInvite, { inviteId, withHistory: false });
  expect(run(bo, joinGroup, { inviteId }).refusal).toBeUndefined();
  set('third');
  expect([shared(), myWays(reader, bo).length]).toEqual([[], 1]);
});
