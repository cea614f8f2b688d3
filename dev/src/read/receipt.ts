import { readFile } from 'node:fs/promises';
import { systemClock } from '@friends/core/time/clock';
import { asRefusal, asTyped } from './input';
import type { Reader } from './Reader';

export const readReceipts: Reader = {
  kind: 'receipt',
  parameters: ['FILE…'],
  async *read(files) {
    const { Scanner } = await import('@friends/server/receipts/Scanner');
    const scanner = new Scanner(systemClock, console);
    try {
      for (const file of files) {
        const outcome = await scanner.scan(() => readFile(asTyped(file)), 'EUR').catch(asRefusal);
        yield 'refusal' in outcome ? { error: outcome.refusal } : outcome;
      }
    } finally {
      await scanner.close();
    }
  },
};
