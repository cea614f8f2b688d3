import { z } from 'zod';

/** In the order that a shopping list shows them. */
export const StoreType = z.enum(['grocery', 'pharmacy', 'hardware', 'other']);
export type StoreType = z.infer<typeof StoreType>;

export const STORE_LABELS: Record<StoreType, string> = {
  grocery: 'Grocery',
  pharmacy: 'Pharmacy',
  hardware: 'Hardware',
  other: 'Other',
};
