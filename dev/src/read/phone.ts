import { readPhoneNumber } from '@friends/server/signIn/phoneNumber';
import { createInterface } from 'node:readline';
import type { Reader } from './Reader';

export const readPhones: Reader = {
  kind: 'phone',
  parameters: ['COUNTRY'],
  async *read([country]) {
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
      const number = readPhoneNumber(line, country);
      yield number ? { number } : { error: 'bad_phone' };
    }
  },
};
