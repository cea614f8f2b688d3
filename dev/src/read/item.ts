import { ItemsText, linesOf } from '@friends/core/quantities/lines';
import { readItem } from '@friends/core/quantities/readItem';
import { firstProblem } from '@friends/core/text';
import { inputLines } from './input';
import type { Reader } from './Reader';

function describe(line: string): object {
  const { name, quantities, note } = readItem(line);
  const { amount, unit, upTo, size } = quantities[0] ?? {};
  return { name, quantity: amount ?? null, unit: unit ?? null, upTo, size, note: note || undefined };
}

/** Each line as one line of a pasted list. */
export const readItemLines: Reader = {
  kind: 'item',
  parameters: [],
  async *read() {
    for await (const text of inputLines()) {
      const error = firstProblem(ItemsText, text);
      yield error ? { error } : describe(linesOf(text).join(' '));
    }
  },
};
