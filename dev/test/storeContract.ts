import type { DeviceStore } from '@friends/client/ports';

// What every DeviceStore promises. It needs no test runner, so that it also runs inside a browser.

interface Promised {
  /** Each call of `open` opens the same storage again, which starts empty. */
  run(open: () => DeviceStore): Promise<unknown>;
  gives: unknown;
}

const ALL = { from: '', to: '\x7f' };
const TEXTS = [
  '',
  'a\0b',
  '👩‍👩‍👧 ﷽ 日本語',
  'e\u0301 é',
  '\ufeff\u2028\r\n\t',
  `'); drop table entries; --"\\`,
  '007',
  '1e3',
  'null',
  '{"a":"\\u0000\\ud83d"}',
];

const selfNamed = (...keys: string[]) => keys.map((key) => [key, key] as const);
const everything = (store: DeviceStore) => store.transact((tx) => tx.values(ALL));

async function holding(store: DeviceStore, ...keys: string[]) {
  await store.transact((tx) => tx.put(selfNamed(...keys)));
  return store;
}

export const storeContract: Record<string, Promised> = {
  'reads its own writes, and the last write wins': {
    run: (open) =>
      open().transact(async (tx) => {
        await tx.put([]);
        await tx.put([
          ['a', '1'],
          ['b', '1'],
          ['a', '2'],
        ]);
        await tx.put([['b', '3']]);
        return [await tx.get('a'), await tx.get('b'), await tx.get('c')];
      }),
    gives: ['2', '3', undefined],
  },

  'orders keys by character code': {
    run: async (open) => everything(await holding(open(), 'a}', 'a|1', 'b', 'B', '9', '10', 'a', 'a_', 'a%')),
    gives: ['10', '9', 'B', 'a', 'a%', 'a_', 'a|1', 'a}', 'b'],
  },

  'takes in the start of a range and leaves out its end': {
    run: async (open) =>
      (await holding(open(), 'a', 'b', 'c', 'd', 'e')).transact(async (tx) => {
        const range = { from: 'b', to: 'e' };
        const read = await Promise.all([
          tx.values(range),
          ...[0, 2, 9].map((limit) => tx.lastValues(range, limit)),
        ]);
        await tx.deleteRange(range);
        return [...read, await tx.values(ALL)];
      }),
    gives: [['b', 'c', 'd'], [], ['d', 'c'], ['d', 'c', 'b'], ['a', 'e']],
  },

  'finds nothing in an empty or backward range': {
    run: async (open) =>
      (await holding(open(), 'a', 'b')).transact(async (tx) => {
        await tx.deleteRange({ from: 'a', to: 'a' });
        return [
          await tx.values({ from: 'b', to: 'a' }),
          await tx.lastValues({ from: 'b', to: 'b' }, 1),
          await tx.values(ALL),
        ];
      }),
    gives: [[], [], ['a', 'b']],
  },

  'deletes one key, present or not': {
    run: async (open) =>
      (await holding(open(), 'a', 'ab')).transact(async (tx) => {
        await tx.delete('a');
        await tx.delete('z');
        return tx.values(ALL);
      }),
    gives: ['ab'],
  },

  'undoes a transaction that throws, passes its error on, and runs the next': {
    async run(open) {
      const store = await holding(open(), 'a', 'b', 'c');
      const failing = store.transact(async (tx) => {
        await tx.put([
          ['a', 'changed'],
          ['x', 'new'],
        ]);
        await tx.delete('b');
        await tx.deleteRange({ from: 'c', to: 'd' });
        throw new Error('mine');
      });
      const [message] = await Promise.all([failing.catch((error) => error.message), holding(store, 'd')]);
      return [message, await everything(store)];
    },
    gives: ['mine', ['a', 'b', 'c', 'd']],
  },

  'runs transactions one at a time, in the order asked': {
    async run(open) {
      const store = open();
      const steps: string[] = [];
      await Promise.all(
        ['a', 'b', 'c'].map((name) =>
          store.transact(async (tx) => {
            steps.push(`${name} starts`);
            await tx.put([['log', ((await tx.get('log')) ?? '') + name]]);
            steps.push(`${name} ends`);
          }),
        ),
      );
      return [steps.join(', '), await everything(store)];
    },
    gives: ['a starts, a ends, b starts, b ends, c starts, c ends', ['abc']],
  },

  'takes more entries at once than SQLite has parameters, and a large value': {
    async run(open) {
      const keys = Array.from({ length: 17_000 }, (_, index) => String(index).padStart(5, '0'));
      const large = 'é'.repeat(1_000_000);
      const store = open();
      await store.transact((tx) => tx.put([...selfNamed(...keys), ['large', large]]));
      const values = await everything(store);
      return [values.length, values.join() === [...keys, large].join()];
    },
    gives: [17_001, true],
  },

  'gives any text back unchanged': {
    async run(open) {
      const store = open();
      await store.transact((tx) => tx.put(TEXTS.map((text, index) => [`${index}`, text])));
      return [
        await everything(store),
        await store.transact((tx) => Promise.all(TEXTS.map((_, index) => tx.get(`${index}`)))),
      ];
    },
    gives: [TEXTS, TEXTS],
  },

  'keeps what was committed when it is opened again': {
    async run(open) {
      await holding(open(), 'a', 'b');
      return everything(open());
    },
    gives: ['a', 'b'],
  },
};
