import { fold } from '../fold';
import type { Way } from './rows';

const field = (id: string, value: string | undefined): string =>
  value ? id + String(value.length).padStart(2, '0') + value : '';

export const inPixLetters = (text: string): string =>
  fold(text)
    .toUpperCase()
    .replaceAll(/[^A-Z\d]+/g, ' ')
    .trim();

function crc16(text: string): string {
  let crc = 0xffff;
  for (const character of text) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

/** A static BR Code, which is both the text of the QR and what people copy and paste. */
export function pixCode({ account, name = '', city = '' }: Way, reais: string | undefined): string {
  const key = /^[\d.-]{14}$/.test(account) ? account.replaceAll(/\D/g, '') : account;
  const code = [
    field('00', '01'),
    field('26', field('00', 'br.gov.bcb.pix') + field('01', key)),
    field('52', '0000'),
    field('53', '986'),
    field('54', reais),
    field('58', 'BR'),
    field('59', inPixLetters(name).slice(0, 25).trim()),
    field('60', inPixLetters(city).slice(0, 15).trim()),
    field('62', field('05', '***')),
    '6304',
  ].join('');
  return code + crc16(code);
}
