import { z } from 'zod';
import { westernised } from '../money/readAmount';

const MAX_KEY = 77;
const MOBILE = /^(?:(?:\+|00)?55|0)?([1-9]{2}9\d{8})$/;
const IN_CODE = /^000201.*?br\.gov\.bcb\.pix01(\d\d)(.*)/is;

const UNKNOWN = {
  error:
    'A Pix key is a CPF, a CNPJ, a mobile number, an e-mail address or a random key. Check it for a typo.',
};

/** The last two digits of a CPF or CNPJ check the rest, by weights that run from 2 up to `heaviest`. */
function checksOut(number: string, heaviest: number): boolean {
  return [-2, -1].every((end) => {
    const values = Array.from(number.slice(0, end), (character) => character.charCodeAt(0) - 48).reverse();
    const sum = values.reduce((total, value, place) => total + value * (2 + (place % (heaviest - 1))), 0);
    return String(((sum * 10) % 11) % 10) === number.at(end);
  });
}

/** From a key however it is written, or a whole Pix code. A CPF keeps its dots, which tell it from a mobile number. */
export function readPixKey(typed: string): { key?: string; error?: string } {
  const [, length, rest] = IN_CODE.exec(typed) ?? [];
  const text = westernised(rest?.slice(0, Number(length)) ?? typed).replace(/^[\p{L} -]+: ?/u, '');
  if (text.includes('@'))
    return z.email().max(MAX_KEY).safeParse(text).success ? { key: text.toLowerCase() } : UNKNOWN;

  const bare = text.toUpperCase().replaceAll(/[\s\p{P}]/gu, '');
  if (/^[\dA-F]{32}$/.test(bare))
    return { key: bare.toLowerCase().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-') };
  if (/^(.)\1*$/.test(bare)) return UNKNOWN;
  if (/^[\dA-Z]{12}\d\d$/.test(bare) && checksOut(bare, 9)) return { key: bare };

  // Within a code, a mobile number always has its +55.
  const isWrittenAsCpf = /^\d{3}\W?\d{3}\W?\d{3}\W\d\d$/.test(text) || (rest && !text.startsWith('+'));
  const mobile = isWrittenAsCpf ? undefined : MOBILE.exec(bare)?.[1];
  const isCpf = /^\d{11}$/.test(bare) && checksOut(bare, 11) && !/^\(?\d\d\D/.test(text);
  if (mobile && isCpf)
    return {
      error: 'This could be a CPF or a mobile number. Write a CPF with its dots, or a number with +55.',
    };
  if (isCpf) return { key: bare.replace(/^(...)(...)(...)/, '$1.$2.$3-') };
  return mobile ? { key: `+55${mobile}` } : UNKNOWN;
}
