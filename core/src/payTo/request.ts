import { friendlyFormatIBAN } from 'ibantools';
import { type Currency, currencyOfRegion, type Money } from '../money/currency';
import { plainAmount } from '../money/words';
import { WebAddress } from '../text';
import { countryOf, epcCode, isInSepa } from './epc';
import { pixCode } from './pix';
import type { Way, WayType } from './rows';

const PAYPAL_WITHOUT_DECIMALS = 'HUF JPY TWD';

const ONLY_IN: Partial<Record<WayType, string>> = {
  pix: 'BRL',
  upi: 'INR',
  venmo: 'USD',
  paypal: `AUD BRL CAD CHF CNY CZK DKK EUR GBP HKD ILS MXN MYR NOK NZD PHP PLN SEK SGD THB USD ${PAYPAL_WITHOUT_DECIMALS}`,
};

export function takes({ type, account }: Way, currency: Currency): boolean {
  if (type === 'iban') return ['EUR', currencyOfRegion(countryOf(account))].includes(currency);
  return ONLY_IN[type]?.includes(currency) ?? true;
}

export const wordAccount = ({ type, account }: Way): string =>
  (type === 'iban' && friendlyFormatIBAN(account)) || account;

export interface PayRequest {
  /** The text of its QR code. Absent for a transfer that no banking app could scan. */
  code?: string;
  /** Whether the code is an address that opens. */
  isLink?: boolean;
  hasAmount?: boolean;
}

// Some UPI apps don't take an encoded @.
const queryOf = (values: Record<string, string | undefined>): string =>
  Object.entries(values)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value).replaceAll('%40', '@')}` : []))
    .join('&');

/** `money` is in a currency that the way takes. Without it, the payer enters the amount. */
export function requestFor(way: Way, money?: Money, note = ''): PayRequest {
  const { account, name } = way;
  const amount = money && plainAmount(money.amount, money.currency);
  const hasAmount = money !== undefined;
  switch (way.type) {
    case 'iban': {
      const isScannable = isInSepa(account) && (!money || money.currency === 'EUR');
      return isScannable ? { code: epcCode(way, amount, note), hasAmount } : {};
    }
    case 'pix':
      return { code: pixCode(way, amount), hasAmount };
    case 'upi': {
      const query = queryOf({
        pa: account,
        pn: name,
        am: amount && Number(amount).toFixed(2),
        cu: 'INR',
        tn: note,
      });
      return { code: `upi://pay?${query}`, isLink: true, hasAmount };
    }
    case 'paypal': {
      const fits = money && !(PAYPAL_WITHOUT_DECIMALS.includes(money.currency) && amount?.includes('.'));
      const sum = fits ? `/${amount}${money.currency}` : '';
      return { code: `https://paypal.me/${account}${sum}`, isLink: true, hasAmount: fits };
    }
    case 'venmo':
      return {
        code: `https://venmo.com/${account}?${queryOf({ txn: 'pay', amount, note })}`,
        isLink: true,
        hasAmount,
      };
    case 'revolut':
      return { code: `https://revolut.me/${account}`, isLink: true };
    case 'own': {
      const code = account
        .replaceAll(/\{amount\}/gi, amount ?? '')
        .replaceAll(/\{currency\}/gi, money?.currency ?? '');
      const isLink = WebAddress.safeParse(code).success;
      return { code, isLink, hasAmount: hasAmount && /\{amount\}/i.test(account) };
    }
  }
}
