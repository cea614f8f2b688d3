import { MAX_POINTS, TaskDetails } from '@friends/core/tasks/rows';
import { z } from 'zod';

/** A task as it is being filled in. */
export const Draft = TaskDetails.extend({
  points: z
    .string()
    .regex(/^\s*\+?\d{0,9}\s*$/, `Enter a whole number up to ${MAX_POINTS}.`)
    .transform(Number)
    .pipe(TaskDetails.shape.points),
});
export type Draft = Omit<TaskDetails, 'points'> & { points: string };

export const draftOf = (details: TaskDetails): Draft => ({
  ...details,
  points: String(details.points || ''),
});
