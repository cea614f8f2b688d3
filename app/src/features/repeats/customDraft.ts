import { endingAfter, repeatsFrom } from '@friends/core/repeats/choices';
import { Repeat } from '@friends/core/repeats/repeat';
import { addDays, weekdayOf } from '@friends/core/time/days';
import { PlainDate } from '@friends/core/time/localTime';
import { z } from 'zod';

const MAX_TIMES = 365;
const Times = z.coerce.number().int().min(1).max(MAX_TIMES);

/** A custom repeat as it is being put together. Of `until` and `times`, `ends` says which counts. */
export interface CustomDraft {
  rhythm: Repeat;
  ends: 'never' | 'until' | 'times';
  until: string;
  times: string;
}

export function plainRhythm(unit: Repeat['unit'], date: string): Repeat {
  const usual = unit === 'week' ? undefined : repeatsFrom(date).find((each) => each.unit === unit);
  return usual ?? { unit: 'week', every: 1, weekdays: [weekdayOf(date)] };
}

export function customDraftOf(date: string, repeat = plainRhythm('week', date), times?: number): CustomDraft {
  const { until, ...rhythm } = repeat;
  const ends = times ? 'times' : until ? 'until' : 'never';
  return { rhythm, ends, until: until ?? addDays(date, 13 * 7), times: String(times ?? 10) };
}

export function customRepeatFrom(date: string): z.ZodType<{ repeat: Repeat; times?: number }> {
  return z
    .object({ rhythm: Repeat, ends: z.string(), until: z.string(), times: z.string() })
    .refine(({ ends, until }) => ends !== 'until' || (PlainDate.safeParse(until).success && until >= date), {
      path: ['until'],
      error: 'Pick a date from the start on.',
    })
    .refine(({ ends, times }) => ends !== 'times' || Times.safeParse(times).success, {
      path: ['times'],
      error: `Enter a number from 1 to ${MAX_TIMES}.`,
    })
    .transform(({ rhythm, ends, until, times }) =>
      ends === 'times'
        ? { repeat: endingAfter(Number(times), rhythm, date), times: Number(times) }
        : { repeat: ends === 'until' ? { ...rhythm, until } : rhythm },
    );
}
