import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forgetPicture } from '../src/account/commands';
import { Activity } from '../src/activity/rows';
import { takeOverMembership } from '../src/children/handOver';
import { approveTask, sendTaskBack } from '../src/tasks/approval';
import { addTask, editTask } from '../src/tasks/commands';
import { completeTask, skipTask, undoCompletion } from '../src/tasks/completing';
import { takeOverTask } from '../src/tasks/occurrenceCommands';
import { lifetimePoints } from '../src/tasks/points';
import { BLANK_TASK, Completion, HandIn } from '../src/tasks/rows';
import { DAY } from '../src/time/durations';
import { DAILY, dueOn, setChore } from './chores';
import { NOW } from './table';

const A_PHOTO = { state: 'ready', type: 'photo' };

test('a task for anyone that is worth 5 points raises the total of whoever completes it by 5', () => {
  const { cleo, complete, points } = setChore({ points: 5 });
  complete(cleo);
  expect(points()).toEqual([0, 0, 5, 0]);
});

test('the completer and the assignees are paid once each, and a helper half, rounded up', () => {
  const { ana, bo, mila, newId, complete, points } = setChore((cast) => ({
    points: 5,
    assigneeIds: [cast.ana, cast.bo, cast.bo],
  }));
  complete(ana, { helperIds: [ana, bo, mila, mila, newId()] });
  expect(points()).toEqual([5, 5, 0, 3]);
});

test('a personal task earns nothing', () => {
  const { reader, ana, run, newId } = setChore({});
  run(ana, addTask, { groupId: ana, details: { ...BLANK_TASK, title: 'Read', points: 5 } });
  expect(run(ana, completeTask, { groupId: ana, round: 0, completionId: newId() }).refusal).toBeUndefined();
  expect(lifetimePoints(reader, ana, ana)).toBe(0);
});

test('only a guardian acts for a child, who is then the completer and keeps the points with an account', () => {
  const { reader, groupId, ana, bo, mila, run, signUp, complete, points } = setChore({ points: 5 });
  expect(complete(ana, { personId: mila }).refusal).toBe('not_allowed');
  complete(bo, { personId: mila });
  expect(points()).toEqual([0, 0, 0, 5]);
  const teen = signUp('Mila');
  run(teen, takeOverMembership, { childId: mila, guardianId: bo });
  expect(lifetimePoints(reader, groupId, teen)).toBe(5);
});

function handIn(details) {
  const chore = setChore(({ mila }) => ({ points: 5, assigneeIds: [mila], needsProof: true, ...details }));
  const { bo, mila, complete, photoBy, settle } = chore;
  const proof = photoBy(bo);
  expect(complete(bo, { personId: mila }).refusal).toBe('proof_needed');
  const { completionId } = complete(bo, { personId: mila, proof: { ...proof, state: 'ready' } });
  return { ...chore, completionId, arrive: (facts) => settle(completionId, proof, facts) };
}

test('a task that needs proof pays only once the server has seen a photo, whatever the device says', () => {
  const { arrive, points } = handIn();
  expect(points()).toEqual([0, 0, 0, 0]);
  arrive(A_PHOTO);
  expect(points()).toEqual([0, 0, 0, 5]);
});

test.each([
  ['never arrives', ({ arrive }) => arrive({ state: 'failed' })],
  ['is no photo', ({ arrive }) => arrive({ state: 'ready', type: 'file' })],
  [
    'goes with its uploader’s account',
    ({ run, bo, space, completionId: id }) => run(bo, forgetPicture, { space, kind: 'handIn', id }),
  ],
])('proof that %s opens the task again, even if it was approved', (_, lose) => {
  const chore = handIn({ needsApproval: true });
  const { reader, space, cleo, completionId, run, todo, points } = chore;
  run(cleo, approveTask, { completionId });
  expect(lose(chore).news).toMatchObject([{ type: 'proofFailed' }]);
  expect([todo().state, points(), reader.list(Completion, space)]).toEqual(['open', [0, 0, 0, 0], []]);
});

test('two guardians approve the same proof, and it is paid once. An admin who is neither can’t', () => {
  const { ana, bo, cleo, completionId, run, arrive, points } = handIn({ needsApproval: true });
  arrive(A_PHOTO);
  expect(points()).toEqual([0, 0, 0, 0]);
  const refusals = [ana, bo, cleo].map((actor) => run(actor, approveTask, { completionId }).refusal);
  expect([refusals, points()]).toEqual([
    ['not_allowed', undefined, undefined],
    [0, 0, 0, 5],
  ]);
  expect(run(cleo, sendTaskBack, { completionId, note: '' }).refusal).toBe('already_approved');
});

test('what is sent back is open again with its note, and leaves no line in the activity', () => {
  const { reader, space, cleo, completionId, run, todo } = handIn({
    needsApproval: true,
    due: dueOn('2027-01-09', DAILY),
  });
  run(cleo, sendTaskBack, { completionId, note: 'Under the bed too' });
  expect(todo()).toMatchObject({
    due: { start: '2027-01-09' },
    returned: { by: cleo, note: 'Under the bed too' },
  });
  expect(reader.list(Activity, space).map(({ data }) => data.type)).not.toContain('taskDone');
  expect(run(cleo, approveTask, { completionId }).refusal).toBe('not_found');
});

test('after any mix of complete, undo, approve, reassign and offline replay, no occurrence has paid anyone twice', () => {
  const flags = Object.fromEntries(
    ['repeats', 'isOptional', 'countsFromDone', 'takesTurns', 'needsProof', 'needsApproval'].map((name) => [
      name,
      fc.boolean(),
    ]),
  );
  const verbs =
    'complete complete complete undo approve approve arrive arrive lose back skip reassign take redate wait replay';
  const move = fc.record({
    verb: fc.constantFrom(...verbs.split(' ')),
    who: fc.nat(2),
    pick: fc.nat(7),
    isOffline: fc.boolean(),
  });
  let paidInAll = 0;

  function play({ repeats, ...details }, moves) {
    const chore = setChore({ ...details, points: 5, due: dueOn('2027-01-09', repeats ? DAILY : undefined) });
    const { reader, space, ana, bo, cleo, mila, run, todo, newId, photoBy, settle, points } = chore;
    const everyone = [ana, bo, cleo, mila];
    const [sent, closings] = [[], [{ completionId: newId(), proof: photoBy(ana) }]];
    let now = NOW;

    function check() {
      const waiting = reader.list(HandIn, space).map(({ id }) => id);
      const done = reader.list(Completion, space);
      const rounds = done.map(({ data }) => data.round);
      expect(rounds).toEqual(done.map(({ id }) => closings.find((each) => each.completionId === id).round));
      expect(new Set(rounds).size).toBe(rounds.length);
      if (!repeats) expect(rounds.length).toBeLessThanOrEqual(1);
      const paid = done.filter(({ id }) => !waiting.includes(id)).map(({ data }) => data);
      const shareOf = (id, { awards }) =>
        awards.reduce((sum, each) => sum + (each.personId === id ? each.points : 0), 0);
      expect(paid.flatMap((deed) => everyone.filter((id) => shareOf(id, deed) > 5))).toEqual([]);
      expect(points()).toEqual(everyone.map((id) => paid.reduce((sum, deed) => sum + shareOf(id, deed), 0)));
      if (details.needsProof)
        expect(paid.filter((deed) => !deed.isSkipped && deed.proof.state !== 'ready')).toEqual([]);
    }

    for (const { verb, who, pick, isOffline } of moves) {
      const [actor, at, { round }] = [everyone[who], now, todo(now)];
      const { completionId, proof } = closings.at(-1 - ((pick % 3) % closings.length));
      const fresh = { completionId: newId(), proof: photoBy(actor), round };
      const personId = pick % 2 && actor !== ana ? mila : actor;
      const send = {
        complete: () => run(actor, completeTask, { ...fresh, personId, helperIds: everyone.slice(pick) }, at),
        skip: () => run(actor, skipTask, fresh, at),
        undo: () => run(actor, undoCompletion, { completionId }, at),
        approve: () => run(actor, approveTask, { completionId }, at),
        back: () => run(actor, sendTaskBack, { completionId, note: '' }, at),
        arrive: () => settle(completionId, proof, A_PHOTO),
        lose: () =>
          reader.get(Completion, space, completionId)?.data.proof?.state ??
          settle(completionId, proof, { state: 'failed' }),
        reassign: () =>
          run(actor, editTask, { round, changes: { assigneeIds: everyone.slice(who, pick) } }, at),
        take: () => run(actor, takeOverTask, { round, personId }, at),
        redate: () =>
          run(
            actor,
            editTask,
            { round, changes: { due: dueOn(`2027-01-1${pick}`, repeats ? DAILY : undefined) } },
            at,
          ),
        wait: () => (now += DAY),
        replay: () => sent.at(-1 - pick)?.(),
      }[verb];
      if (verb === 'complete' || verb === 'skip') closings.push(fresh);
      if (!isOffline) send();
      if (verb !== 'replay') sent.push(send);
      check();
    }
    for (const send of sent) send();
    check();
    paidInAll += points().filter(Boolean).length;
  }

  fc.assert(fc.property(fc.record(flags), fc.array(move, { minLength: 20, maxLength: 40 }), play), {
    seed: 6,
    numRuns: 80,
  });
  expect(paidInAll).toBeGreaterThan(40);
});
