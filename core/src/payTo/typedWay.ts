import { countrySpecs, isValidBIC, validateIBAN, ValidationErrorsIBAN } from 'ibantools';
import { z } from 'zod';
import { westernised } from '../money/readAmount';
import { optionalText, requiredText } from '../text';
import { MAX_HOLDER, needsBic } from './epc';
import { inPixLetters } from './pix';
import { readPixKey } from './pixKey';

// A command's input is read again on the server, so each of these leaves its own result as it is.

const MAX_CODE = 500;

type Typed = z.ZodType<string, string>;

const pasted = (whenEmpty: string): Typed => requiredText(MAX_CODE, whenEmpty).transform(westernised);

const compact = (text: string): string => text.toUpperCase().replaceAll(/[\s\p{P}]/gu, '');

const Holder = requiredText(MAX_HOLDER, 'Enter the name on the account.');

function ibanProblem(iban: string): string | undefined {
  const country = iban.slice(0, 2);
  switch (validateIBAN(iban, { allowQRIBAN: false }).errorCodes[0]) {
    case undefined:
      return undefined;
    case ValidationErrorsIBAN.NoIBANProvided:
    case ValidationErrorsIBAN.NoIBANCountry:
      return 'An IBAN starts with its country’s two letters, such as NL or DE.';
    case ValidationErrorsIBAN.WrongBBANLength:
      return `An IBAN from ${country} has ${countrySpecs[country]?.chars} characters. This has ${iban.length}.`;
    case ValidationErrorsIBAN.QRIBANNotAllowed:
      return 'This is a QR-IBAN, which is only for invoices. Use the account’s ordinary IBAN.';
    default:
      return 'This IBAN doesn’t add up. Check it for a typo.';
  }
}

const BankAccount = z
  .object({
    type: z.literal('iban'),
    account: pasted('Enter your IBAN.').transform((text, context) => {
      const iban = compact(text).replace(/^IBAN/, '');
      const problem = ibanProblem(iban);
      if (problem) context.addIssue(problem);
      return iban;
    }),
    name: Holder,
    bic: optionalText(40)
      .transform((text) => compact(westernised(text).replace(/^((bic|swift)\b\W*)+/i, '')))
      .refine((bic) => !bic || isValidBIC(bic), 'A BIC has 8 or 11 characters, such as ABNANL2A.')
      .default(''),
  })
  .refine(({ account, bic }) => bic || !needsBic(account), {
    path: ['bic'],
    message: 'Banks need the BIC of an account in this country.',
  });

const inLatin = (text: z.ZodString): Typed => text.refine(inPixLetters, 'Pix takes only Latin letters.');

const Pix = z.object({
  type: z.literal('pix'),
  account: requiredText(MAX_CODE, 'Enter your Pix key.').transform((text, context) => {
    const { key = '', error } = readPixKey(text);
    if (error) context.addIssue(error);
    return key;
  }),
  name: inLatin(Holder),
  city: inLatin(requiredText(60, 'Enter your city.')),
});

const Upi = z.object({
  type: z.literal('upi'),
  account: pasted('Enter your UPI ID.')
    .transform((text) => /[?&]pa=([^&]*)/i.exec(text)?.[1] ?? text.replace(/^upi( id)? ?:/i, ''))
    .transform((text) => text.replace('%40', '@').replaceAll(' ', '').toLowerCase())
    .pipe(z.string().regex(/^[\w.-]+@[a-z][\w.]+$/, 'A UPI ID looks like name@bank.')),
  name: Holder,
});

/** Bare, after an @, or in a link to their page on `site`. */
function username(site: RegExp, form: RegExp, whenWrong: string): Typed {
  const link = new RegExp(`(?:^|[ /.])(?:${site.source})/([^/?# ]+)`, 'i');
  return pasted(whenWrong)
    .transform((text) => (link.exec(text)?.[1] ?? text).replace(/^@/, ''))
    .pipe(z.string().regex(form, whenWrong));
}

const PayPal = z.object({
  type: z.literal('paypal'),
  account: username(
    /paypal\.me|paypal\.com\/paypalme/,
    /^[a-z\d]{1,40}$/i,
    'Enter your PayPal.Me name or link, not your e-mail address.',
  ),
});

const Venmo = z.object({
  type: z.literal('venmo'),
  // The link in Venmo's own QR code holds a number, and no username.
  account: username(/venmo\.com(?!\/code\b)(?:\/u)?/, /^[\w-]{1,40}$/, 'Enter your Venmo username.'),
});

const Revolut = z.object({
  type: z.literal('revolut'),
  account: username(/revolut\.me/, /^[\w-]{2,40}$/, 'Enter your Revtag or your revolut.me link.'),
});

const OwnCode = z.object({
  type: z.literal('own'),
  account: requiredText(MAX_CODE, 'Paste your link or code.').transform((text) =>
    /^([a-z\d-]+\.)+[a-z]{2,}\/\S{0,400}$/i.test(text) ? `https://${text}` : text,
  ),
  name: requiredText(30, 'Give it a name, such as Tikkie.'),
});

/** A way to pay as a person types or pastes it. */
export const TypedWay = z.discriminatedUnion('type', [
  BankAccount,
  Pix,
  Upi,
  PayPal,
  Venmo,
  Revolut,
  OwnCode,
]);
