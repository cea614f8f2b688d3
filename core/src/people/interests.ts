import { z } from 'zod';
import { hasSomethingVisible } from '../text';
import { AboutDetails } from './rows';

/** Split at any script's comma. The first spelling of each is kept. */
export function interestsIn(typed: string): string[] {
  const interests = new Map<string, string>();
  for (const part of typed.split(/[,،、，\n]/).filter(hasSomethingVisible)) {
    const interest = part.trim();
    if (!interests.has(interest.toLowerCase())) interests.set(interest.toLowerCase(), interest);
  }
  return [...interests.values()];
}

/** From one line of text, which gets the error of any of them. */
export const TypedInterests = z.string().transform((typed, context) => {
  const { data = [], error } = AboutDetails.shape.interests.safeParse(interestsIn(typed));
  for (const { message } of error?.issues ?? []) context.addIssue(message);
  return data;
});
