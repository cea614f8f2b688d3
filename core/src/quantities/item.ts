import pluralize from 'pluralize';
import { z } from 'zod';
import { fold } from '../fold';
import { optionalText, requiredText } from '../text';
import { addQuantities, mostOf, Quantities, type Quantity, scaleQuantities } from './quantity';

export const MAX_ITEM_LENGTH = 300;

/** So much of something: a line of a list, or an ingredient. */
export const Item = z.object({
  name: requiredText(MAX_ITEM_LENGTH, 'Say what it is.'),
  quantities: Quantities,
  /** Such as "finely chopped" or "the green one". */
  note: optionalText(MAX_ITEM_LENGTH),
});
export type Item = z.infer<typeof Item>;

/** The same for names of the same thing, whatever their case, accents, hyphens and plurals. */
export const itemKey = (name: string): string =>
  fold(name)
    .replaceAll('&', ' and ')
    .split(/[\s,.!-]+/)
    .filter(Boolean)
    .map((word) => (word.length > 3 ? pluralize.singular(word) : word))
    // English has no rule for whether "-ies" was "-y", "-ie" or "-i", or "-ches" was "-ch" or "-che".
    .map((word) => word.replace(/(ie|y)$/, 'i').replace(/che$/, 'ch'))
    .join(' ');

const isAtMostOne = (quantities: readonly Quantity[]): boolean =>
  quantities.every((part) => !part.unit && mostOf(part) <= 1);

/** The name follows its count between "1 leek" and "2 leeks". */
export function withQuantities(item: Item, quantities: Quantity[]): Item {
  const isOne = isAtMostOne(quantities);
  const isSettled = quantities.length === 0 || isOne === isAtMostOne(item.quantities);
  const name = isSettled
    ? item.name
    : item.name.replace(/[a-z]{3,}(?= (?:of|for|or|with|in) |$)/i, (noun) => pluralize(noun, isOne ? 1 : 2));
  return { name: name.length > MAX_ITEM_LENGTH ? item.name : name, quantities, note: item.note };
}

/** For two with the same `itemKey`. One without a quantity asks for nothing more. */
export function mergeItems(first: Item, second: Item): Item {
  const named = isAtMostOne(first.quantities) && second.quantities.length > 0 ? second : first;
  const notes = [...new Set([first, second].flatMap(({ note }) => note.split('; ')))]
    .filter(Boolean)
    .join('; ');
  return withQuantities(
    { ...named, note: notes.length > MAX_ITEM_LENGTH ? first.note : notes },
    addQuantities(first.quantities, second.quantities),
  );
}

export const scaleItem = (item: Item, factor: number): Item =>
  withQuantities(item, scaleQuantities(item.quantities, factor));
