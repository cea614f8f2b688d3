import { z } from 'zod';
import { PastedLink } from '../albums/pastedLink';
import { outlineOf } from './recipe';
import { DishDetails } from './rows';

/** What else changes in a dish that is being written, when its ingredients become this text. */
export function withIngredients(draft: DishDetails, ingredients: string): Partial<DishDetails> {
  const [before, after] = [outlineOf(draft.ingredients), outlineOf(ingredients)];
  const servings = after.servings === before.servings ? undefined : after.servings;
  return { ingredients, name: draft.name || (after.title ?? ''), servings: servings ?? draft.servings };
}

function sorted(draft: DishDetails): DishDetails {
  const { opening, method, url = '' } = outlineOf(draft.ingredients);
  const typed = draft.url.trim();
  return {
    ...draft,
    ingredients: opening,
    url: PastedLink.safeParse(typed || url).data ?? typed,
    method: [draft.method, method].filter(Boolean).join('\n\n'),
  };
}

/** A dish as people write it: a method or a link that was pasted among the ingredients goes to its own place. */
export const DishDraft = z.custom<DishDetails>().transform(sorted).pipe(DishDetails);
