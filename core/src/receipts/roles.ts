/** What a label says about the amount beside it. `final` is a total that says that nothing is to be added. */
export type Role =
  | 'aside'
  | 'change'
  | 'subtotal'
  | 'final'
  | 'rounding'
  | 'discount'
  | 'tip'
  | 'tax'
  | 'card'
  | 'cash'
  | 'total'
  | 'item';

// The words are folded. Recognition often drops a space, so only short words have to stand alone.
const TOTAL =
  'total|totaal|\\b(tot|totl|ttl|sum|suma|ukupno|skupaj)\\b|summ[ae](?!r)|gesamt|\\bi ?alt\\b|yhteensa|samtals|razem|celkem|spolu|osszesen|toplam|jumlah|kokku|合計|合计|总计|總計';
const TAX =
  'tax|\\b(txtl|tx|gst|hst|pst|sst|vat|ust|btw|iva|igic|mva|alv|vsk|ptu|dph|afa|kdv|tps|tvq)\\b|gst\\b|tva|mwst|steuer|moms|impuesto|impost[ao]|税';

// The first that fits is taken.
const WORDS: [Role, ...patterns: string[]][] = [
  [
    'aside',
    'saving|saved|gespart|ersparnis|bespaard|voordeel|economi|ahorr|risparmi|poupa',
    'suggest|points|punkte|punten|puntos|\\bpunti|pontos|remaining|available|(card|new|previous) ?bal',
    '(qty|quantity|\\bper (person|guest|head)|\\beach)$',
  ],
  [
    'change',
    '(?<!ex)change|\\b(chng|cg|baki|resto|troco|retur|reszta)\\b|ruckgeld|zuruck|wechselgeld|retour|wisselgeld|terug',
    'rendu|a ?rendre|monnaie|cambio|devol|vuelto|vaxel|tillbaka|tilba[kg]e|byttepenge|veksel|takaisin|kembali|找零|釣',
  ],
  [
    'subtotal',
    `\\bsub\\b(?! [a-z]{3})|(sub|sous|zwischen|tussen|del|mellem|vali) ?(${TOTAL})|\\b(sbtl|subt[lo]t?|subttl)|小計|小计`,
    'excl|exkl|\\bexc?\\b|before|without|pre ?tax|\\bh ?t\\b|totalht|hors ?tax|\\b(sin|sem|senza) ?iva|ohne ?mwst|netto|imponib|taxable',
  ],
  [
    'tax',
    `included ?in|^(${TAX}) ?incl|(${TAX}) ?(amo?u?n?t|payable|due)|\\bdont|davon|waarvan|di ?cui|varav|hera[fv]|enthalt`,
  ],
  [
    'final',
    `(grand|nett|final|end|gran|rounded) ?(${TOTAL})|\\bdue\\b|(amount|amt|balance|total) ?(due|payable)|to ?pay`,
    `(${TOTAL}|amount|amt).*(inc|inkl|with|after|round|general|complessivo)|ttc`,
    'zu ?zahlen|(end|zahl|rechnungs)betrag|te ?betalen|a ?payer|a ?pagar|att ?betala|at? ?betale|maksettava|do ?zaplaty|k ?uhrade|fizetendo|应付|实付',
  ],
  [
    'rounding',
    'round(ing|ed| ?off)|\\b(rnd|round|adj)\\b|adjust|rundung|afrond|arrondi|redond|arrotond|a[vf]rund|pyorist',
  ],
  [
    'discount',
    'discount|\\b(disc|comp)\\b|coupon|voucher|promo|rabat|nachlass|korting|remise|descuento|sconto|alennus|diskaun',
  ],
  [
    'tip',
    '\\b(tips?|grat|svc|fooi|fee)\\b|gratuity|trinkgeld|pourboire|propina|mancia|gorjeta|dricks|drikkepenge',
    'servi[cz]|\\bse?rv\\b|surcharge|coperto|delivery ?ch',
  ],
  ['tax', TAX],
  [
    'card',
    'visa|master|maestro|amex|discover|credit|debit|card|contactless|\\b(cb|ec|pin|pinnen|eftpos|bank)\\b|karte|carte|\\bcarta|tarjeta|kort',
    'bancomat|bancontact|multibanco|elettronico|swish|vipps|twint|(apple|google|mobile) ?pay|(total|amount) ?paid',
  ],
  [
    'cash',
    'cash(?!ier)|tender|\\bpa(y|id)|payment|received|accepted|collected|^bar( eur| chf)?$|bar(geld|zahlung)|\\bgeg(eben|\\b)|[ck]ontant|betaald',
    'especes|efectivo|entrega|dinheiro|numerario|pagato|kateinen|gotowka|hotov|tunai|bayar|现金|現金',
  ],
  [
    'total',
    `${TOTAL}|^(net |sale )?(amount|amt|balance|betrag|bedrag|montant|importe|importo|belopp|belo[bp])\\b`,
  ],
];

const PATTERNS = WORDS.map(([role, ...patterns]) => ({ role, pattern: new RegExp(patterns.join('|')) }));

/** Matches the word with one letter wrong, missing or added. */
function misspelt(word: string): RegExp {
  const ways = word.split('').map((letter, at) => `${word.slice(0, at)}\\w?${letter}?${word.slice(at + 1)}`);
  return new RegExp(`\\b(?!charge\\b)(${ways.join('|')})\\b`, 'g');
}

const MENDED = ['subtotal', 'total', 'amount', 'balance', 'change', 'rounding', 'discount', 'gratuity'].map(
  (word) => ({ word, pattern: misspelt(word) }),
);

/** `label` is folded. */
export function roleOf(label: string): Role {
  const letters = label
    .replaceAll(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replaceAll(/(?<=[a-z]{2}[at])1(?![\d%])/g, 'l')
    .replaceAll(/\bln(?=[ck]l)/g, 'in')
    .replaceAll(/\P{L}+/gu, ' ')
    .trim();
  const words = MENDED.reduce((text, { word, pattern }) => text.replaceAll(pattern, word), letters);
  return PATTERNS.find(({ pattern }) => pattern.test(words))?.role ?? 'item';
}
