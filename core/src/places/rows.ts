import { z } from 'zod';
import { defineKind, type RowOf } from '../sync/row';
import { requiredText } from '../text';
import { Place, PlaceName } from './place';

export const MAX_TIP_LENGTH = 280;
export const TipText = requiredText(MAX_TIP_LENGTH, 'Write a tip.');

/** In its author's friends space, under the place's id. */
export const Tip = defineKind({
  name: 'tip',
  schema: z.object({ place: Place, text: TipText, at: z.int() }),
});
export type TipRow = RowOf<typeof Tip>;

/**
 * A typed name that its author lets others find, with the place's id. It is in their own main space and
 * the server searches it: arriving on friends' devices, it would say where the author is just then.
 */
export const TypedPlace = defineKind({
  name: 'typedPlace',
  schema: z.object({
    name: PlaceName,
    /** Folded, each after a space. */
    words: z.string(),
  }),
});
