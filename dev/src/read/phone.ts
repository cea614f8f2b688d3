import { readPhoneNumber } from '@friends/server/signIn/phoneNumber';
import { inputLines } from './input';
import type { Reader } from './Reader';

export const readPhones: Reader = {
  kind: 'phone',
  parameters: ['COUNTRY'],
  async *read([country]) {
    for await (const line of inputLines()) {
      const number = readPhoneNumber(line, country);
      yield number ? { number } : { error: 'bad_phone' };
    }
  },
};
