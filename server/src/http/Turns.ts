import { getOrCreate } from '@friends/core/collections';
import { ApiFailure } from './ApiFailure';

export const MAX_IN_LINE = 8;

/** Runs each person's work one piece at a time, so that others wait behind at most one piece of it. */
export class Turns {
  private readonly lines = new Map<string, { length: number; last: Promise<unknown> }>();

  async take<Value>(person: string, work: () => Promise<Value>): Promise<Value> {
    const line = getOrCreate(this.lines, person, () => ({ length: 0, last: Promise.resolve() }));
    if (line.length >= MAX_IN_LINE) throw new ApiFailure('too_many_requests');
    const turn = line.last.then(work, work);
    line.last = turn;
    line.length++;
    try {
      return await turn;
    } finally {
      if (--line.length === 0) this.lines.delete(person);
    }
  }
}
