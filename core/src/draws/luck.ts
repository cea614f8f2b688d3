import { z } from 'zod';
import type { PersonId } from '../ids';
import { MAX_MEMBERS } from '../limits';
import type { Hat } from './pairing';

export const LUCK_LENGTH = 2 * MAX_MEMBERS;

/** Secure random numbers. A command is pure, so the server hands them in, and stores them nowhere. */
export const Luck = z.array(z.int()).length(LUCK_LENGTH);

const inOrderOf = (people: readonly PersonId[], numbers: readonly number[]): PersonId[] =>
  people
    .map((person, at) => ({ person, number: numbers[at] ?? 0 }))
    .sort((a, b) => a.number - b.number)
    .map(({ person }) => person);

export const shaken = (hat: Hat, luck: readonly number[]): Hat => ({
  ...hat,
  givers: inOrderOf(hat.givers, luck),
  names: inOrderOf(hat.names, luck.slice(MAX_MEMBERS)),
});
