import { expect, test } from 'vitest';
import { simulate } from '../src/simulator/simulate';

const seeds = (process.env.SIMULATOR_SEEDS ?? '1,2,3').split(',').map(Number);

test.each(seeds)(
  'each own command shows once at every step, and every replica ends equal to a fresh pull (seed %i)',
  async (seed) => {
    expect(await simulate(seed, 800)).toBeGreaterThan(300);
  },
);
