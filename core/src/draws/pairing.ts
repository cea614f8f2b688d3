import type { PersonId } from '../ids';

/** The same people twice. Those earlier in a list are tried first, so its order decides who draws whom. */
export interface Hat {
  givers: readonly PersonId[];
  names: readonly PersonId[];
  mayDraw(giver: PersonId, name: PersonId): boolean;
}

/** From each giver to the name that they drew. */
export type Pairs = Map<PersonId, PersonId>;

/** Proof that no draw exists: between them, these givers may draw only these names, which are fewer. */
interface Shortage {
  givers: PersonId[];
  names: PersonId[];
}

/** A giver takes a name, having lost theirs in the move before. */
interface Move {
  giver: PersonId;
  name: PersonId;
  previous: Move | undefined;
  /** How many more people have a new name after the moves so far. */
  changes: number;
}

/** Gives everyone a name, and as many as can be the one that they have in `kept`, which must be allowed. */
export function pairUp(hat: Hat, kept: Pairs = new Map()): Pairs | Shortage {
  const holders = new Map([...kept].map(([giver, name]) => [name, giver]));
  const served = new Set(holders.values());
  for (const giver of hat.givers.filter((each) => !served.has(each))) {
    const found = cheapestMoves(hat, kept, holders, giver);
    if ('names' in found) return found;
    for (let move: Move | undefined = found; move; move = move.previous) holders.set(move.name, move.giver);
  }
  return new Map([...holders].map(([name, giver]) => [giver, name]));
}

/** The last of the moves that get `first` a name: a shortest augmenting path, as in min-cost matching. */
function cheapestMoves(
  { givers, names, mayDraw }: Hat,
  kept: Pairs,
  holders: ReadonlyMap<PersonId, PersonId>,
  first: PersonId,
): Move | Shortage {
  const costOf = (giver: PersonId, name: PersonId): number => Number(kept.get(giver) !== name);
  const reached = new Map<PersonId, number>();
  const nameless: Pick<Move, 'giver' | 'previous'>[] = [{ giver: first, previous: undefined }];
  let cheapest: Move | undefined;
  for (const { giver, previous } of nameless) {
    const spent = previous ? previous.changes - costOf(giver, previous.name) : 0;
    for (const name of names) {
      const changes = spent + costOf(giver, name);
      if (changes >= (reached.get(name) ?? Infinity) || !mayDraw(giver, name)) continue;
      reached.set(name, changes);
      const [move, holder] = [{ giver, name, previous, changes }, holders.get(name)];
      if (holder) nameless.push({ giver: holder, previous: move });
      else if (changes === 1) return move;
      else if (changes < (cheapest?.changes ?? Infinity)) cheapest = move;
    }
  }
  return (
    cheapest ?? {
      givers: givers.filter((giver) => names.every((name) => reached.has(name) || !mayDraw(giver, name))),
      names: names.filter((name) => reached.has(name)),
    }
  );
}
