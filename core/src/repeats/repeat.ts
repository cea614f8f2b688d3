import { z } from 'zod';
import { PlainDate } from '../time/localTime';

const Weekday = z.int().min(1).max(7);
/** In a shorter month, its last day. */
const MonthDay = z.int().min(1).max(31);

export const MAX_INTERVAL = 99;

const Rhythm = z.object({
  every: z.int().min(1).max(MAX_INTERVAL),
  /** The last date that may count. */
  until: PlainDate.optional(),
});

/** How an event, task, item or bill repeats. It picks dates; the time of day is the item's own. */
export const Repeat = z.discriminatedUnion('unit', [
  Rhythm.extend({ unit: z.literal('day') }),
  Rhythm.extend({ unit: z.literal('week'), weekdays: z.array(Weekday).min(1, 'Pick a day.').max(7) }),
  Rhythm.extend({
    unit: z.literal('month'),
    /** A day, or such as the second Tuesday. The `nth` -1 is the last. */
    on: z.union([MonthDay, z.object({ nth: z.literal([1, 2, 3, 4, -1]), weekday: Weekday })]),
  }),
  Rhythm.extend({ unit: z.literal('year'), month: z.int().min(1).max(12), day: MonthDay }),
]);
export type Repeat = z.infer<typeof Repeat>;
