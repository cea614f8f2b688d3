import type { PersonId } from '../ids';
import type { Hat, Pairs } from './pairing';

/** No quick way to find a ring always works. This many tries cover every order of 13 people. */
const MAX_TRIES = 300_000;

/** Two givers in different rings swap names, which makes one ring of both, until no two of the hat's may. */
export function joinRings({ givers, mayDraw }: Hat, given: Pairs): Pairs {
  const pairs = new Map(given);
  const ringOf = new Map<PersonId, PersonId>();
  const label = (first: PersonId): void => ringFrom(pairs, first).forEach((each) => ringOf.set(each, first));
  for (const giver of givers) if (!ringOf.has(giver)) label(giver);

  for (let hasJoined = true; hasJoined;) {
    hasJoined = false;
    for (const a of givers)
      for (const b of givers) {
        const [ofA = a, ofB = b] = [pairs.get(a), pairs.get(b)];
        if (ringOf.get(a) === ringOf.get(b) || !mayDraw(a, ofB) || !mayDraw(b, ofA)) continue;
        pairs.set(a, ofB).set(b, ofA);
        label(a);
        hasJoined = true;
      }
  }
  return pairs;
}

/** In one ring nobody draws their own giver, and a drop-out changes only one name. */
export function intoOneRing(hat: Hat, pairs: Pairs): Pairs {
  const [first] = hat.givers;
  const joined = joinRings(hat, pairs);
  if (!first || ringFrom(joined, first).length === joined.size) return joined;
  return searchRing(hat, first) ?? joined;
}

function ringFrom(pairs: Pairs, first: PersonId): PersonId[] {
  const ring = [first];
  for (let next = pairs.get(first); next && next !== first; next = pairs.get(next)) ring.push(next);
  return ring;
}

function searchRing({ names, mayDraw }: Hat, first: PersonId): Pairs | undefined {
  const others = names.filter((name) => name !== first).map((name, at) => ({ name, bit: 1n << BigInt(at) }));
  const options = new Map(names.map((giver) => [giver, others.filter(({ name }) => mayDraw(giver, name))]));
  const deadEnds = new Set<string>();
  let tries = 0;

  /** The rest of the ring from this giver on. `left` has a bit for each name that is still in the hat. */
  function finish(giver: PersonId, left: bigint): Pairs | undefined {
    if (left === 0n) return mayDraw(giver, first) ? new Map([[giver, first]]) : undefined;
    const state = left.toString(32) + giver;
    if (deadEnds.has(state)) return undefined;
    deadEnds.add(state);
    for (const { name, bit } of options.get(giver) ?? []) {
      if (++tries > MAX_TRIES) break;
      const rest = left & bit && finish(name, left ^ bit);
      if (rest) return rest.set(giver, name);
    }
    return undefined;
  }

  return finish(first, (1n << BigInt(others.length)) - 1n);
}
