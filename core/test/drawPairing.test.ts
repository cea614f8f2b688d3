import { Random } from '@friends/dev/harness/Random';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupBy } from '../src/collections';
import { obstacleIn } from '../src/draws/hat';
import { LUCK_LENGTH, shaken } from '../src/draws/luck';
import { pairUp } from '../src/draws/pairing';
import { intoOneRing } from '../src/draws/rings';

const peopleOf = (count) => Array.from({ length: count }, (_, at) => `p${at}`);

const hatOf = (people, isBarred = (_giver, _name) => false) => ({
  givers: people,
  names: people,
  mayDraw: (giver, name) => giver !== name && !isBarred(Number(giver.slice(1)), Number(name.slice(1))),
});

function householdsOf(...sizes) {
  const homes = sizes.flatMap((size, home) => Array(size).fill(home));
  return hatOf(peopleOf(homes.length), (giver, name) => homes[giver] === homes[name]);
}

function draw(hat, random) {
  // Only the numbers that will be read, since making one is slow.
  const luck = Array.from({ length: LUCK_LENGTH }, (_, at) =>
    at % (LUCK_LENGTH / 2) < hat.givers.length ? random.fraction() : 0,
  );
  const mixed = shaken(hat, luck);
  return intoOneRing(mixed, pairUp(mixed));
}

/** By brute force. */
function everyDraw({ givers: [giver, ...givers], names, mayDraw }) {
  if (!giver) return [new Map()];
  return names
    .filter((name) => mayDraw(giver, name))
    .flatMap((name) =>
      everyDraw({ givers, names: names.filter((each) => each !== name), mayDraw }).map((rest) =>
        rest.set(giver, name),
      ),
    );
}

const isValid = ({ givers, mayDraw }, pairs) =>
  new Set(pairs.values()).size === givers.length &&
  givers.every((giver) => givers.includes(pairs.get(giver)) && mayDraw(giver, pairs.get(giver)));

function isOneRing(pairs) {
  const seen = new Set();
  for (let [at] = pairs.keys(); !seen.has(at); at = pairs.get(at)) seen.add(at);
  return seen.size === pairs.size;
}

/** Up to seven people, with from few to most of their pairs excluded. */
const anyHat = fc
  .record({ count: fc.integer({ min: 2, max: 7 }), share: fc.integer({ min: 2, max: 7 }), seed: fc.nat() })
  .map(({ count, share, seed }) => {
    const random = new Random(seed);
    const barred = peopleOf(count).map(() => peopleOf(count).map(() => random.chance(share / 10)));
    return { hat: hatOf(peopleOf(count), (giver, name) => barred[giver][name]), random };
  });

test('a draw succeeds whenever one exists, as one ring whenever one exists, and otherwise says truly why', () => {
  const met = new Set();
  fc.assert(
    fc.property(anyHat, ({ hat, random }) => {
      const [all, obstacle] = [everyDraw(hat), obstacleIn(hat)];
      expect(obstacle === undefined).toBe(all.length > 0);
      met.add(obstacle?.lacking ?? (all.some(isOneRing) ? 'one ring' : 'several rings'));
      if (obstacle) {
        const { lacking, people, options } = obstacle;
        const fits = (one, other) =>
          lacking === 'names' ? hat.mayDraw(one, other) : hat.mayDraw(other, one);
        expect(options).toEqual(hat.names.filter((other) => people.some((one) => fits(one, other))));
        expect(options.length).toBeLessThan(people.length);
      } else {
        const pairs = draw(hat, random);
        expect([isValid(hat, pairs), isOneRing(pairs)]).toEqual([true, all.some(isOneRing)]);
      }
    }),
    { seed: 9, numRuns: 1500 },
  );
  expect(met).toEqual(new Set(['one ring', 'several rings', 'names', 'givers']));
});

test('after any drop-outs, no other draw would give fewer people a new name', () => {
  fc.assert(
    fc.property(anyHat, fc.integer({ min: 1, max: 3 }), ({ hat, random }, leaving) => {
      const staying = hat.givers.slice(leaving);
      const rest = { ...hat, givers: staying, names: staying };
      fc.pre(staying.length > 1 && !obstacleIn(hat) && !obstacleIn(rest));
      const before = random.pick(everyDraw(hat));
      const changes = (pairs) => staying.filter((giver) => pairs.get(giver) !== before.get(giver)).length;
      const after = pairUp(
        rest,
        new Map([...before].filter((pair) => pair.every((id) => staying.includes(id)))),
      );
      expect(isValid(rest, after)).toBe(true);
      expect(changes(after)).toBe(Math.min(...everyDraw(rest).map(changes)));
    }),
    { seed: 9, numRuns: 1000 },
  );
});

test.each([
  [[10, 10], 200],
  [[100, 100], 2],
  [[125, 60, 40, 24, 1], 2],
])('households of %j get one ring every time', (sizes, rounds) => {
  const [hat, random] = [householdsOf(...sizes), new Random(1)];
  for (let round = 0; round < rounds; round++) {
    const pairs = draw(hat, random);
    expect([isValid(hat, pairs), isOneRing(pairs)]).toEqual([true, true]);
  }
});

test('two large halves that may only draw among themselves still get their names', () => {
  const hat = hatOf(peopleOf(200), (giver, name) => giver % 2 !== name % 2);
  expect(isValid(hat, draw(hat, new Random(1)))).toBe(true);
});

test('without exclusions, each ring is about as likely as any other', () => {
  const [hat, random] = [hatOf(peopleOf(4)), new Random(1)];
  const draws = Array.from({ length: 1800 }, () => draw(hat, random));
  const counts = [...groupBy(draws, (pairs) => hat.givers.map((giver) => pairs.get(giver)).join()).values()];
  expect(counts.map(({ length }) => Math.abs(length - 300) < 50)).toEqual(Array(6).fill(true));
});
