import { getOrCreate } from '../collections';
import { currentId } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { type Hat, pairUp } from './pairing';
import { participantsOf } from './participants';
import { type DrawRow, Exclusion } from './rows';

export function hatOf(reader: Reader, draw: DrawRow): Hat {
  const idToday = (personId: PersonId): PersonId => currentId(reader, homeOf(draw.space), personId);
  const barred = new Map<PersonId, Set<PersonId>>();
  for (const { data } of reader.list(Exclusion, draw.space, draw.id)) {
    const people = data.people.map(idToday);
    for (const giver of data.giverId ? [idToday(data.giverId)] : people) {
      const names = getOrCreate(barred, giver, () => new Set());
      for (const name of people) names.add(name);
    }
  }
  const everyone = participantsOf(reader, draw).map(({ id }) => id);
  return {
    givers: everyone,
    names: everyone,
    mayDraw: (giver, name) => giver !== name && !barred.get(giver)?.has(name),
  };
}

/** Why a draw can't work: `people` may draw, or be drawn by, only `options`, who are fewer. */
export interface Obstacle {
  lacking: 'names' | 'givers';
  people: PersonId[];
  options: PersonId[];
}

/** It follows from who takes part and the exclusions alone, so a device works it out for itself. */
export function obstacleIn(hat: Hat): Obstacle | undefined {
  const forwards = pairUp(hat);
  if (forwards instanceof Map) return undefined;
  // "Nobody may draw Bo" is also "everyone has only the others to draw". The one with fewer people says more.
  const backwards = pairUp({ ...hat, mayDraw: (name, giver) => hat.mayDraw(giver, name) });
  return backwards instanceof Map || forwards.givers.length <= backwards.givers.length
    ? { lacking: 'names', people: forwards.givers, options: forwards.names }
    : { lacking: 'givers', people: backwards.givers, options: backwards.names };
}
