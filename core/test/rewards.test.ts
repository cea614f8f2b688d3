import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addChild, addChildToGroup } from '../src/children/commands';
import { takeOverMembership } from '../src/children/handOver';
import { sumOf } from '../src/collections';
import { blockPerson } from '../src/friends/commands';
import { switchTool } from '../src/groups/groupCommands';
import { bestBadge, nextBadge } from '../src/kids/badges';
import { MAX_REWARDS, MAX_VOUCHERS } from '../src/kids/limits';
import { reactToTask } from '../src/kids/reactions';
import { addReward, deleteReward, editReward } from '../src/kids/rewards';
import { Purchase, PurchaseState, Voucher } from '../src/kids/rows';
import { scoreOf } from '../src/kids/scores';
import { buyReward, settlePurchase } from '../src/kids/spending';
import { alertFor } from '../src/notifications/rules';
import { undoCompletion } from '../src/tasks/completing';
import { Completion } from '../src/tasks/rows';
import { DAILY, dueOn, setChore } from './chores';

const ICE_CREAM = { name: 'An ice cream', emoji: '🍦', cost: 8 };

/** Mila has earned 10, and her guardian Bo offers an ice cream for 8. */
function setShop() {
  const chore = setChore({ points: 10, due: dueOn('2027-01-09', DAILY) });
  const { reader, groupId, ana, bo, mila, run, newId, complete } = chore;
  const rewardId = newId();
  run(ana, switchTool, { tool: 'kids', on: true });
  run(bo, addReward, { rewardId, reward: ICE_CREAM });
  return {
    ...chore,
    rewardId,
    completionId: complete(bo, { personId: mila }).completionId,
    score: (personId = mila) => scoreOf(reader, groupId, personId),
    heard: ({ news, now }, people) =>
      people.map((person) => alertFor(reader, news[0], person, { now, toolsOff: [] })?.body),
    buy(actor, input) {
      const purchaseId = newId();
      const tx = run(actor, buyReward, { rewardId, purchaseId, personId: mila, cost: 8, ...input });
      return Object.assign(tx, { purchaseId });
    },
  };
}

test('badges come at 10, 50 and 100 points', () => {
  const earned = [9, 10, 49, 50, 99, 100];
  expect(earned.map((points) => bestBadge(points)?.points)).toEqual([undefined, 10, 10, 50, 50, 100]);
  expect(earned.map((points) => nextBadge(points)?.points)).toEqual([10, 50, 50, 100, 100, undefined]);
});

test('only a guardian spends a child’s points, both guardians hear, and what was earned stays', () => {
  const { ana, bo, cleo, buy, score, heard } = setShop();
  expect(buy(ana).refusal).toBe('not_allowed');
  const news = 'Mila spent 8 points on 🍦 An ice cream';
  expect(heard(buy(bo), [ana, bo, cleo])).toEqual([undefined, news, news]);
  expect(buy(cleo).refusal).toBe('not_enough_points');
  expect(score()).toMatchObject({ earned: 10, spent: 8, left: 2 });
});

test('nobody pays more than they saw, and a refund gives back what was paid', () => {
  const { bo, rewardId, run, buy, score } = setShop();
  run(bo, editReward, { rewardId, reward: { cost: 9 } });
  expect(buy(bo).refusal).toBe('cost_raised');
  run(bo, editReward, { rewardId, reward: { cost: 3 } });
  const { purchaseId } = buy(bo);
  run(bo, deleteReward, { rewardId });
  expect([score().left, buy(bo).refusal]).toEqual([7, 'not_found']);
  run(bo, settlePurchase, { purchaseId, from: 'waiting', to: 'refunded' });
  expect(score().left).toBe(10);
});

test('what one guardian gives, the other can’t refund unawares, and an admin who is neither can’t at all', () => {
  const { ana, bo, cleo, run, buy, score } = setShop();
  const { purchaseId } = buy(bo);
  const settle = (actor, to) => run(actor, settlePurchase, { purchaseId, from: 'waiting', to }).refusal;
  expect([
    settle(ana, 'refunded'),
    settle(bo, 'given'),
    settle(cleo, 'given'),
    settle(cleo, 'refunded'),
  ]).toEqual(['not_allowed', undefined, undefined, 'already_settled']);
  expect(score().left).toBe(2);
});

test('a child with an account keeps what they spent, and can neither make a cheap reward nor refund one', () => {
  const { ana, bo, mila, rewardId, run, newId, signUp, buy, complete, score, heard } = setShop();
  const refund = { purchaseId: buy(bo).purchaseId, from: 'waiting', to: 'refunded' };
  const teen = signUp('Mila');
  run(teen, takeOverMembership, { childId: mila, guardianId: ana });
  expect(buy(teen, { personId: teen }).refusal).toBe('not_enough_points');
  complete(teen);
  const cheap = { rewardId: newId(), reward: { ...ICE_CREAM, cost: 1 } };
  const cheat = () => [run(teen, addReward, cheap), run(teen, editReward, { ...cheap, rewardId })];
  expect(cheat().map(({ refusal }) => refusal)).toEqual(['not_allowed', 'not_allowed']);

  const childId = newId();
  run(teen, addChild, { childId, name: 'Teddy', birthday: null });
  run(teen, addChildToGroup, { childId });
  cheat();
  for (const id of [rewardId, cheap.rewardId])
    expect(buy(teen, { personId: teen, rewardId: id }).refusal).toBe('own_reward');
  expect(run(teen, settlePurchase, refund).refusal).toBe('not_allowed');
  expect(heard(run(bo, settlePurchase, refund), [teen])).toEqual([
    'Bo gave you back 8 points for 🍦 An ice cream',
  ]);
  expect(score(teen)).toMatchObject({ earned: 20, left: 20 });
});

test('rewards, and those that wait to be given, have a limit', () => {
  const { bo, mila, rewardId, run, newId, buy, complete } = setShop();
  const firstRefusal = (act) => Array.from({ length: 60 }, act).findIndex(({ refusal }) => refusal);
  expect(firstRefusal(() => run(bo, addReward, { rewardId: newId(), reward: ICE_CREAM }))).toBe(
    MAX_REWARDS - 1,
  );
  run(bo, editReward, { rewardId, reward: { cost: 1 } });
  for (let day = 0; day < 2; day++) complete(bo, { personId: mila });
  expect(firstRefusal(() => buy(bo))).toBe(MAX_VOUCHERS);
});

test('a finished task holds one reaction from each person, and its doer hears unless they blocked them', () => {
  const { reader, space, ana, bo, cleo, completionId, run, heard } = setShop();
  const react = (actor, emoji) => run(actor, reactToTask, { completionId, emoji });
  run(cleo, blockPerson, { personId: ana, name: 'Ana' });
  for (const [actor, emoji] of [
    [ana, '👍'],
    [bo, '❤️'],
    [bo, null],
  ])
    react(actor, emoji);
  expect(heard(react(ana, '🎉'), [bo, cleo])).toEqual(['Ana reacted 🎉 to what Mila did', undefined]);
  expect(reader.get(Completion, space, completionId).data.reactions).toEqual([
    { personId: ana, emoji: '🎉' },
  ]);
});

test('after any mix of earning, spending, refunding and offline replay, nobody spent what they didn’t have', () => {
  const move = fc.record({
    verb: fc.constantFrom(...'earn undo buy buy buy settle settle settle reprice replay'.split(' ')),
    pick: fc.nat(8),
    isOffline: fc.boolean(),
  });
  const outcomes = new Set();

  function play(moves) {
    const { reader, space, bo, cleo, mila, rewardId, run, newId, complete, score } = setShop();
    const queued = [];

    function send([actor, command, input]) {
      const before = score();
      outcomes.add(`${command.name} ${run(actor, command, input).refusal ?? 'done'}`);
      const { earned, spent, left } = score();
      const purchases = reader.list(Purchase, space);
      const idsOf = (rows) => new Set(rows.map(({ id }) => id));
      if (spent > before.spent) expect(left).toBeGreaterThanOrEqual(0);
      if (command !== undoCompletion) expect(earned).toBe(before.earned);
      expect(spent).toBe(sumOf(purchases, ({ data }) => (data.state === 'refunded' ? 0 : data.cost)));
      expect(idsOf(reader.list(Voucher, space))).toEqual(
        idsOf(purchases.filter(({ data }) => data.state === 'waiting')),
      );
    }

    for (const { verb, pick, isOffline } of moves) {
      const actor = pick % 2 ? bo : cleo;
      const [purchase, deed] = [Purchase, Completion].map((kind) => reader.list(kind, space).at(-(pick % 2)));
      const settling = {
        purchaseId: purchase?.id,
        from: purchase?.data.state,
        to: PurchaseState.options[pick % 3],
      };
      if (verb === 'earn') complete(actor, { personId: mila });
      const work = {
        undo: deed && [actor, undoCompletion, { completionId: deed.id }],
        buy: [actor, buyReward, { rewardId, purchaseId: newId(), personId: mila, cost: 8 }],
        settle: purchase && [actor, settlePurchase, settling],
        reprice: [actor, editReward, { rewardId, reward: { cost: pick + 2 } }],
        replay: queued.at(-1 - pick),
      }[verb];
      if (work) queued.push(work);
      if (work && !isOffline) send(work);
    }
    queued.forEach(send);
  }

  fc.assert(fc.property(fc.array(move, { minLength: 20, maxLength: 40 }), play), { seed: 6, numRuns: 40 });
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      'buyReward done',
      'buyReward not_enough_points',
      'settlePurchase done',
      'settlePurchase not_enough_points',
      'settlePurchase already_settled',
    ]),
  );
});
