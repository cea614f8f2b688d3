import { z } from 'zod';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (value: string): boolean => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);

const SOMETHING_VISIBLE = /[^\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164]/;

/** Text that a person typed. The messages are shown beside the field. */
export function optionalText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine(isStorable, 'This holds a character that can’t be saved.');
}

export function requiredText(max: number, whenEmpty: string): z.ZodString {
  return optionalText(max).regex(SOMETHING_VISIBLE, whenEmpty);
}
