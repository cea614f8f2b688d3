import { z } from 'zod';
import { PersonId, Uuid } from '../ids';
import { Item } from '../quantities/item';
import { defineKind, type RowOf } from '../sync/row';
import { optionalText, requiredText, WebAddress } from '../text';
import { PlainDate, Zone } from '../time/localTime';
import { MAX_GUESTS, MAX_SERVINGS } from './limits';
import { IngredientsText } from './recipe';

export const DishDetails = z.object({
  name: requiredText(80, 'Give the dish a name.'),
  /** As it was typed or pasted. */
  ingredients: IngredientsText,
  /** How many people those quantities feed. */
  servings: z.int().min(1).max(MAX_SERVINGS),
  url: z.literal('').or(WebAddress),
  method: optionalText(10_000),
});
export type DishDetails = z.infer<typeof DishDetails>;

export const BLANK_DISH: DishDetails = { name: '', ingredients: '', servings: 4, url: '', method: '' };

/** Under its dish. Its id derives from that and its person. */
export const DishRequest = defineKind({
  name: 'dishRequest',
  schema: z.object({
    personId: PersonId,
    /** The same, or whoever asked for a child or placeholder. */
    askedBy: PersonId,
    /** The meal that answers it, for as long as that is on the menu. */
    mealId: Uuid.nullish(),
    declined: z.object({ by: PersonId, at: z.int() }).nullish(),
  }),
});
export type DishRequestRow = RowOf<typeof DishRequest>;

export const Dish = defineKind({
  name: 'dish',
  schema: DishDetails.extend({ addedBy: PersonId, removedAt: z.int().nullish() }),
  children: [DishRequest],
});
export type DishRow = RowOf<typeof Dish>;

export const Mealtime = z.enum(['breakfast', 'lunch', 'dinner']);
export type Mealtime = z.infer<typeof Mealtime>;

/** One time at the table, such as Tuesday's dinner. It can have several dishes. */
export const Sitting = z.object({ date: PlainDate, mealtime: Mealtime });
export type Sitting = z.infer<typeof Sitting>;

export const sittingKey = ({ date, mealtime }: Sitting): string => `${date}/${mealtime}`;

export const Guests = z.int().min(0).max(MAX_GUESTS);

/** Who is missing from a sitting, and who joins it. Its id is the sitting's key. */
export const Attendance = defineKind({
  name: 'attendance',
  schema: Sitting.extend({ outIds: z.array(PersonId), guests: Guests }),
});

/** One dish at one sitting. */
export const Meal = defineKind({
  name: 'meal',
  schema: Sitting.extend({
    dishId: Uuid,
    /** Where it was planned, for its cook's reminder. */
    zone: Zone,
    plannedBy: PersonId,
    cookId: PersonId.nullish(),
    /** What has gone on the shopping list for it, or was said to be at home. */
    provided: z.array(Item.omit({ note: true })),
    removedAt: z.int().nullish(),
  }),
});
export type MealRow = RowOf<typeof Meal>;
