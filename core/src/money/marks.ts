import { Currency, nameOfCurrency } from './currency';

// What people write beside a number, and the currencies that it can mean, the likeliest first.
const MARKS: Record<string, string> = {
  '€ euro': 'EUR',
  '$ dollar buck':
    'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP CUP BRL JMD TTD BBD BSD BZD FJD XCD NAD',
  '£ pound quid': 'GBP EGP GIP FKP SHP',
  '¥ yen 円': 'JPY CNY',
  '元 yuan rmb': 'CNY',
  '₹ rs rupee': 'INR PKR LKR NPR MUR',
  'kr krona kronor krone kroner': 'SEK NOK DKK ISK',
  'fr sfr franc': 'CHF',
  'cfa fcfa': 'XOF XAF',
  cfpf: 'XPF',
  ec$: 'XCD',
  cg: 'XCG',
  '₩ 원': 'KRW',
  '₫ đ': 'VND',
  '₺ tl': 'TRY',
  '₽ руб': 'RUB',
  '₴ грн': 'UAH',
  '฿ baht': 'THB',
  'zł zl': 'PLN',
  'kč kc': 'CZK',
  r$: 'BRL',
  nt$: 'TWD',
  '₪': 'ILS',
  '₱': 'PHP',
  '₦': 'NGN',
  ft: 'HUF',
  lei: 'RON MDL',
  rm: 'MYR',
  rp: 'IDR',
  r: 'ZAR',
};

const MEANINGS = new Map(
  Object.entries(MARKS).flatMap(([marks, codes]) => marks.split(' ').map((mark) => [mark, codes.split(' ')])),
);

/** The currency that a sign, code or name stands for. Where it fits several, `usual` goes first. */
export function currencyOfMark(written: string, usual: Currency): Currency | undefined {
  const mark = written.toLowerCase().replaceAll(/[\s.]/g, '');
  const singular = mark.replace(/s$/, '');
  if (nameOfCurrency(usual).toLowerCase().split(' ').at(-1) === singular) return usual;
  // As in US$ or CN¥.
  const [, country = '', sign = singular] = /^([a-z]{1,3})([$¥£])$/.exec(mark) ?? [];
  const meant =
    MEANINGS.get(mark) ?? MEANINGS.get(sign)?.filter((code) => code.startsWith(country.toUpperCase()));
  if (!meant) return Currency.safeParse(mark.toUpperCase()).data;
  return meant.includes(usual) ? usual : meant[0];
}
