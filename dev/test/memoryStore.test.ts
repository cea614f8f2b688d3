import { storeContract } from './storeContract';
import { expect, test } from 'vitest';
import { createMemoryStore } from '../src/harness/memoryStore';

test.each(Object.entries(storeContract))('the in-memory store %s', async (_name, { run, gives }) => {
  const store = createMemoryStore();
  expect(await run(() => store)).toEqual(gives);
});
