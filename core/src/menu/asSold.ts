import { splitDescription } from '../quantities/descriptions';
import type { Item } from '../quantities/item';
import { isMeasure, isTin } from '../quantities/units';
import { wordQuantities } from '../quantities/words';

/** An ingredient as a shop has it: a "large onion" is an onion, and a "400g tin" comes whole. */
export function asSold({ name: words, quantities, note }: Item): Item {
  const [quantity] = quantities;
  const [packaging, ...rest] = note.split(', ');
  if (isMeasure(quantity?.unit) && isTin(packaging)) {
    const tin = { amount: 1, unit: packaging, size: wordQuantities(quantities) };
    return { name: words, quantities: [tin], note: rest.join(', ') };
  }
  const { name, remarks } = splitDescription(words, quantity !== undefined && !quantity.unit);
  return { name, quantities, note: [...remarks, note].filter(Boolean).join(', ') };
}
