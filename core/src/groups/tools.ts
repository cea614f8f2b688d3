import { z } from 'zod';

export const Tool = z.enum([
  'chat',
  'calendar',
  'photos',
  'tasks',
  'kids',
  'lists',
  'menu',
  'notes',
  'expenses',
  'nearby',
  'draws',
  'trip',
]);
export type Tool = z.infer<typeof Tool>;

export const Purpose = z.enum(['friends', 'household', 'trip', 'team', 'other']);
export type Purpose = z.infer<typeof Purpose>;

const EXTRA_TOOLS: Record<Purpose, Tool[]> = {
  friends: ['expenses', 'nearby', 'draws'],
  household: ['kids', 'menu', 'notes', 'expenses', 'nearby', 'draws'],
  trip: ['expenses', 'nearby', 'trip'],
  team: ['expenses'],
  other: [],
};

export function startingTools(purpose: Purpose): Tool[] {
  return ['chat', 'calendar', 'photos', 'tasks', 'lists', ...EXTRA_TOOLS[purpose]];
}
