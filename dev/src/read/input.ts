import { resolve } from 'node:path';
import { errorCode } from '@friends/server/errorCode';
import { createInterface } from 'node:readline';

export const inputLines = (): AsyncIterable<string> =>
  createInterface({ input: process.stdin, crlfDelay: Infinity });

/** npm runs scripts from the project's root, wherever it was called. */
export const asTyped = (path = ''): string => resolve(process.env.INIT_CWD ?? '', path);

/** For a file that is missing or may not be opened. Anything else is thrown on. */
export function asRefusal(error: unknown): { error: string } {
  if (errorCode(error) && error instanceof Error) return { error: error.message };
  throw error;
}
