import { csvOf, importAsOffered, mustRead } from '@friends/dev/harness/splitwise';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Activity } from '../src/activity/rows';
import { deleteExpense, editExpense } from '../src/expenses/commands';
import { balancesOf } from '../src/expenses/debts';
import { entriesOf } from '../src/expenses/ledger';
import { addsUp } from '../src/expenses/shares';
import { usualShares } from '../src/expenses/usualShares';
import { leaveGroup } from '../src/groups/memberCommands';
import { removeManaged } from '../src/groups/placeholders';
import { ringAlarm } from '../src/reminders/ringAlarm';
import { importLines, startImport } from '../src/splitwise/commands';
import { compare } from '../src/splitwise/compare';
import { asPerson, matchNames, peopleOnBooks } from '../src/splitwise/people';
import { outcomeOf, runImport } from '../src/splitwise/plan';
import { importOf, importsOf } from '../src/splitwise/rows';
import { leftOverFrom, undoImport } from '../src/splitwise/undo';
import { writeExport } from '../src/splitwise/writeExport';
import { mainSpace } from '../src/sync/space';
import { DAY } from '../src/time/durations';
import { setBooks, TODAY } from './books';
import { NOW } from './table';

const NAMES = ['Ana Silva', 'Bo', 'Kim'];
const TEA = '2026-01-05,Tea,General,6.00,EUR,4.00,-2.00,-2.00';
const TAXI = '2026-01-06,Taxi,Taxi,20.00,EUR,-10.00,10.00,0.00';

function setImports() {
  const books = setBooks();
  const { reader, groupId, ana, ledger } = books;
  const runAs = (actor) => (command, input) => books.run(actor, command, input).refusal;
  const load = (csv, actor = ana) =>
    importAsOffered({ view: reader, run: runAs(actor) }, groupId, mustRead(csv));
  return {
    ...books,
    runAs,
    load,
    loadRows: (...rows) => load(csvOf(NAMES, rows)),
    described: () =>
      ledger()
        .entries.map(({ data }) => `${data.description} ${data.cost.amount}`)
        .sort(),
    totals: () =>
      Object.fromEntries(
        Object.values(ledger().people).flatMap(({ id, name }) =>
          balancesOf(id, ledger().debts).map(({ amount, currency }) => [`${name} ${currency}`, amount]),
        ),
      ),
  };
}

test('any rows move each balance by its column, as the preview said, and our export gives the same again', () => {
  const row = fc.record({
    nets: fc.array(fc.integer({ min: -50_000, max: 50_000 }), { minLength: 3, maxLength: 3 }),
    own: fc.integer({ min: 1, max: 9999 }),
  });
  const names = ['Ana', 'Bo', 'Cleo', 'Kim'];
  fc.assert(
    fc.property(fc.array(row, { minLength: 1 }), (drawn) => {
      const sums = {};
      const rows = drawn.map(({ nets: [a, b, c], own }) => {
        const nets = [a, b, c, -a - b - c];
        nets.forEach(
          (net, column) => (sums[`${names[column]} EUR`] = (sums[`${names[column]} EUR`] ?? 0) + net),
        );
        const cost = nets.reduce((sum, net) => sum + Math.max(net, 0), own);
        return `2026-01-01,Tea,General,${cost / 100},EUR,${nets.map((net) => net / 100).join()}`;
      });
      const [first, second] = [setImports(), setImports()];
      const before = first.ledger();
      const plan = first.load(csvOf(names, rows));
      expect(first.totals()).toEqual(Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0)));
      expect(first.worded(outcomeOf(plan, before, first.ana).debts)).toEqual(first.debts());
      expect(first.ledger().entries.filter(({ data }) => addsUp(data))).toHaveLength(
        drawn.filter(({ nets }) => nets.some(Boolean)).length,
      );

      second.load(writeExport(first.reader, first.groupId, TODAY));
      expect([second.totals(), second.described()]).toEqual([first.totals(), first.described()]);
    }),
    { seed: 8, numRuns: 30, examples: [[[{ nets: [0, 0, 0], own: 500 }]]] },
  );
});

test('two identical rows are both kept, and neither the same file nor a later one adds them again', () => {
  const { reader, groupId, bo, load, loadRows, described } = setImports();
  const lines = () => reader.list(Activity, mainSpace(groupId)).length;
  const before = lines();
  loadRows(TEA, TEA);
  load(csvOf(NAMES, [TEA, TEA]), bo);
  expect([described(), lines() - before, importsOf(reader, groupId).length]).toEqual([
    ['Tea 600', 'Tea 600'],
    1,
    1,
  ]);

  load(csvOf(['Ana Silva', 'Bo Lindqvist', 'Kim (removed)'], [TEA, TEA, TEA, TAXI]));
  expect(described()).toEqual(['Taxi 2000', 'Tea 600', 'Tea 600', 'Tea 600']);
});

test('nothing is added again after it was edited or deleted here, or when the names are matched otherwise', () => {
  const { reader, run, runAs, newId, groupId, ana, bo, cleo, loadRows, described } = setImports();
  const { lines } = loadRows(TEA, TAXI);
  run(bo, editExpense, {
    expenseId: lines[0].id,
    changes: { description: 'Chai', cost: { amount: 900, currency: 'EUR' } },
  });
  run(bo, deleteExpense, { expenseId: lines[1].id });
  const columns = [cleo, ana, bo].map((personId, index) => asPerson(NAMES[index], personId));
  expect(compare(reader, groupId, lines, columns).present).toHaveLength(2);
  expect(runImport(runAs(cleo), { groupId, importId: newId() }, { columns, lines })).toBeUndefined();
  expect(described()).toEqual(['Chai 900']);
});

test('a row that differs only in its description is held back, and one that goes the other way is not', () => {
  const { reader, groupId, loadRows } = setImports();
  const { columns } = loadRows(TAXI);
  const later = (...rows) => compare(reader, groupId, mustRead(csvOf(NAMES, rows)).lines, columns);
  expect(later(TAXI.replace('Taxi', '????'), TAXI.replace('-10.00,10.00', '10.00,-10.00'))).toMatchObject({
    alike: [{ what: '????', twin: 'Taxi' }],
    fresh: [{ nets: [1000, -1000, 0] }],
  });
  expect(later(TAXI.replace('Taxi', 'Lunch'), TAXI)).toMatchObject({ alike: [], fresh: [{ what: 'Lunch' }] });
});

test('a bill that was corrected in Splitwise replaces its earlier version, until that import is undone', () => {
  const { run, ana, loadRows, described } = setImports();
  loadRows(TEA, TAXI);
  const { importId } = loadRows(TEA, '2026-01-06,Taxi,Taxi,24.00,EUR,-12.00,12.00,0.00');
  expect(described()).toEqual(['Taxi 2400', 'Tea 600']);
  run(ana, undoImport, { importId });
  expect(described()).toEqual(['Taxi 2000', 'Tea 600']);
  loadRows('2026-01-06,Taxi,Taxi,30.00,EUR,-15.00,15.00,0.00');
  expect(described()).toEqual(['Taxi 2000', 'Taxi 3000', 'Tea 600']);
});

test('a bill that was moved to another day in Splitwise counts once, and one that was deleted there is pointed out', () => {
  const { groupId, loadRows, described } = setImports();
  const { columns } = loadRows(TEA, TAXI);
  const moved = TAXI.replace('01-06', '01-08');
  loadRows(TEA, moved);
  expect(described()).toEqual(['Taxi 2000', 'Tea 600']);
  loadRows(moved, TEA.replace('01-05', '02-05'));
  expect(described()).toEqual(['Taxi 2000', 'Tea 600', 'Tea 600']);

  const other = setImports();
  other.loadRows(TEA, TAXI);
  const droppedBy = (row) =>
    compare(other.reader, groupId, mustRead(csvOf(NAMES, [row])).lines, columns).dropped;
  expect([TEA, TAXI].map(droppedBy)).toMatchObject([[{ data: { description: 'Taxi' } }], []]);
});

test('undoing leaves the group’s own bills, keeps an edited entry restorable, and lets the file be imported again', () => {
  const { reader, run, groupId, ana, bo, cleo, add, load, described, totals } = setImports();
  add(ana, 900);
  const before = totals();
  const first = load(csvOf(NAMES, [TEA, TAXI]), bo);
  const [done, after, kim] = [importOf(reader, first), totals(), first.columns[2].personId];
  run(cleo, editExpense, { expenseId: first.lines[1].id, changes: { note: 'To the airport' } });

  expect(run(cleo, undoImport, first).refusal).toBe('not_allowed');
  run(ana, undoImport, first);
  expect([described(), totals()]).toEqual([['Pizza 900'], before]);
  expect(entriesOf(reader, groupId, ({ isDeleted }) => isDeleted)).toMatchObject([
    { data: { note: 'To the airport' } },
  ]);
  expect([NOW, NOW + DAY].map((now) => leftOverFrom(reader, done, now))).toEqual([[kim], []]);

  run(bo, removeManaged, { personId: kim });
  load(csvOf(NAMES, [TEA, TAXI]));
  expect(totals()).toEqual(after);
});

test('someone who had left the Splitwise group keeps their history, but is on no new bill', () => {
  const { reader, groupId, ana, bo, cleo, load, totals } = setImports();
  for (const rows of [[TEA], [TEA, TEA]]) load(csvOf(['Ana', 'Bo', 'Kim (removed)'], rows));
  expect(totals()).toEqual({ 'Ana EUR': 800, 'Bo EUR': -400, 'Kim EUR': -400 });
  expect(Object.keys(usualShares(reader, groupId))).toEqual([ana, bo, cleo]);
});

test('names are matched as before, by name, or by a first name that fits only one', () => {
  const { reader, runAs, newId, groupId, ana, cleo, admit, ledger } = setImports();
  for (const name of ['José García', 'Sam Lee', 'Sam Fox']) admit(name);
  const matched = (...names) =>
    matchNames(reader, groupId, names, peopleOnBooks(reader, groupId, ledger())).map(
      ({ personId }) => ledger().people[personId]?.name,
    );
  expect(matched('ANA silva', 'Jose G.', 'Sam', 'Bo A', 'Bo B', 'Kim')).toEqual([
    'Ana',
    'José García',
    ...Array(4).fill(undefined),
  ]);
  expect(matched('José Smith', 'Sam Fox', 'Sam')).toEqual([undefined, 'Sam Fox', 'Sam Lee']);

  const columns = [asPerson('Mum', ana), asPerson('Kim', cleo), asPerson('Kim’s old account', cleo)];
  runImport(
    runAs(ana),
    { groupId, importId: newId() },
    { columns, lines: mustRead(csvOf(NAMES, [TEA])).lines },
  );
  expect([matched('Kim', 'Mum'), ledger().debts]).toMatchObject([
    ['Cleo', 'Ana'],
    [{ from: cleo, amount: 400 }],
  ]);
});

test('debts that Splitwise had simplified and that were paid don’t go round in a circle', () => {
  const { run, runAs, newId, groupId, ana, bo, cleo, debts, ledger } = setImports();
  const rows = ['Tea,General,5,EUR,5,-5,0', 'Tea,General,5,EUR,0,5,-5', 'Kim paid Ana,Payment,5,EUR,-5,0,5'];
  const { lines } = mustRead(
    csvOf(
      NAMES,
      rows.map((row) => `2026-01-01,${row}`),
    ),
  );
  const columns = [ana, bo, cleo].map((personId, index) => asPerson(NAMES[index], personId));
  expect(outcomeOf({ columns, lines }, ledger(), ana)).toMatchObject({ pairs: 3, fewest: 0 });
  const ref = { groupId, importId: newId() };
  runImport(runAs(ana), ref, { columns, lines }, true);
  expect([debts(), ledger().entries.length]).toEqual([[], 4]);
  run(ana, undoImport, ref);
  expect(ledger().entries).toEqual([]);
});

test('the server takes no line that doesn’t add up, and no column for an outsider', () => {
  const { run, newId, signUp, ana, loadRows } = setImports();
  const { importId, lines } = loadRows(TEA);
  for (const wrong of [{ nets: [400, -200, -199] }, { nets: [200, -200] }, { amount: 399 }, { amount: 1e9 }])
    expect(run(ana, importLines, { importId, lines: [{ ...lines[0], id: newId(), ...wrong }] }).refusal).toBe(
      'invalid',
    );
  for (const isNew of [true, false]) {
    const columns = [{ ...asPerson('Zed', signUp('Zed')), isNew }];
    expect(run(ana, startImport, { importId: newId(), columns }).refusal).toBe('invalid');
  }
});

test.each(['JPY', 'KWD', 'IQD', 'IDR'])('our export reads back to the minor unit in %s', (currency) => {
  const [first, second] = [setImports(), setImports()];
  first.add(first.ana, 0, undefined, { cost: { amount: 1_000_000, currency } });
  second.load(writeExport(first.reader, first.groupId, TODAY));
  expect(second.debts()).toEqual([`Bo → Ana 333333 ${currency}`, `Cleo → Ana 333333 ${currency}`]);
});

test('the copies of an imported bill that was set to repeat outlast undoing the import', () => {
  const { run, ana, loadRows, ledger } = setImports();
  const { importId, lines } = loadRows(TEA.replace('2026', '2027'));
  const repeat = { rule: { unit: 'day', every: 3 }, zone: 'UTC' };
  const [alarm] = run(ana, editExpense, { expenseId: lines[0].id, changes: { repeat } }).jobs;
  run(ana, ringAlarm, alarm.payload);
  run(ana, undoImport, { importId });
  expect(ledger().entries.map(({ data }) => data.date)).toEqual(['2027-01-08']);
});

test('our export is safe in a spreadsheet, adds nothing to its own group, and moves to another', () => {
  const { reader, run, groupId, ana, bo, cleo, admit, add, pay, load, totals } = setImports();
  const sly = admit('=Sly');
  add(ana, 1000, [ana, bo, cleo], { description: '=HYPERLINK("x")', note: '007' });
  add(sly, 0, [bo], {
    description: 'Café',
    cost: { amount: 2000, currency: 'JPY', conversion: { to: 'EUR', base: 'EUR', rate: '200' } },
  });
  pay({ from: bo, to: ana, amount: 333 });
  run(ana, deleteExpense, add(ana, 5000));
  run(cleo, leaveGroup);

  const csv = writeExport(reader, groupId, '2027-02-01');
  expect(csv.split('\r\n')).toEqual([
    "\ufeffDate,Description,Category,Cost,Currency,Ana,Bo,'=Sly,Cleo,Expense note",
    `2027-01-09,"'=HYPERLINK(""x"")",Eating out,10.00,EUR,6.66,-3.33,0.00,-3.33,'007`,
    '2027-01-09,Café,Eating out,10.00,EUR,0.00,-10.00,10.00,0.00,Converted from 2000 JPY.',
    '2027-01-09,Bo paid Ana €3.33,Payment,3.33,EUR,-3.33,3.33,0.00,0.00,',
    '2027-02-01,Total balance,,,EUR,3.33,-10.00,10.00,-3.33,',
    '',
  ]);
  expect(load(csv).lines).toEqual([]);

  const other = setImports();
  other.load(csv);
  expect(other.totals()).toEqual(totals());
  expect(other.ledger().entries.map(({ data }) => data)).toMatchObject([
    { isPayment: true, paidBy: other.bo },
    { description: 'Café' },
    { description: '=HYPERLINK("x")', note: '007', category: 'eatingOut', split: { by: 'equally' } },
  ]);
});
