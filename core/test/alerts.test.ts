import { NO_ROWS } from '@friends/dev/harness/invariants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { model } from '../src/features';
import { alertFor } from '../src/notifications/rules';
import { runCommand } from '../src/sync/command';
import { Layer } from '../src/sync/layer';
import { Reader } from '../src/sync/source';

const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [groupId, inviteId, ana, bo, earlierId, messageId] = [1, 2, 3, 4, 5, 6].map(uuid);

/** Ana and Bo's group, in which Bo has written once. */
function startFlat(now = 1000) {
  const rows = new Layer(NO_ROWS);
  let count = 100;
  function run(actor, name, input = {}) {
    const command = model.commands.get(name);
    const parsed = command.input.parse({ groupId, chatId: groupId, inviteId, ...input });
    const tx = runCommand(command, parsed, rows, { commandId: uuid(count++), actor, at: now, now });
    expect(tx.refusal).toBeUndefined();
    for (const row of tx.written()) rows.put(row);
    return tx.news[0];
  }
  run(ana, 'setName', { name: 'Ana' });
  run(bo, 'setName', { name: 'Bo' });
  run(ana, 'createGroup', { name: 'Flat', purpose: 'friends' });
  run(ana, 'openInvite', { withHistory: false });
  run(bo, 'joinGroup');
  run(bo, 'sendMessage', { messageId: earlierId, text: 'Dinner?' });
  return {
    run,
    alertOf: (news, person, toolsOff = [], late = 0) =>
      alertFor(new Reader(rows), news, person, { now: now + late, toolsOff }),
  };
}

const seldom = fc.constantFrom(false, false, false, true);

test('a message alerts exactly those who want it, and says no more than they allow', () => {
  const anyCase = fc.record({
    how: fc.constantFrom('plain', 'mention', 'reply'),
    level: fc.constantFrom('all', 'all', 'mentions', 'none'),
    mutedUntil: fc.constantFrom(0, 1000, 1001, null),
    messagesOff: seldom,
    mentionsOff: seldom,
    hidden: seldom,
    obstacle: fc.constantFrom(
      ...Array(9).fill(undefined),
      'deleted',
      'offInGroup',
      'offOnServer',
      'groupDeleted',
    ),
  });
  const seen = new Set();
  fc.assert(
    fc.property(anyCase, ({ how, level, mutedUntil, messagesOff, mentionsOff, hidden, obstacle }) => {
      const { run, alertOf } = startFlat();
      run(bo, 'setGroupAlerts', { level });
      run(bo, 'muteChat', { until: mutedUntil });
      run(bo, 'switchAlertKind', { kind: 'messages', isOn: !messagesOff });
      run(bo, 'editAlertSettings', { showsPreviews: !hidden });
      run(bo, 'switchAlertKind', { kind: 'mentions', isOn: !mentionsOff });
      const news = run(ana, 'sendMessage', {
        messageId,
        text: 'Tacos, @Bo',
        mentions: how === 'mention' ? [{ personId: bo, name: 'Bo' }] : undefined,
        replyToId: how === 'reply' ? earlierId : undefined,
      });
      if (obstacle === 'deleted') run(ana, 'deleteMessage', { messageId });
      if (obstacle === 'offInGroup') run(ana, 'switchTool', { tool: 'chat', on: false });
      if (obstacle === 'groupDeleted') run(ana, 'deleteGroup');

      let expected = 'messages';
      if (messagesOff || level === 'mentions' || [1001, null].includes(mutedUntil)) expected = undefined;
      if (how !== 'plain' && !mentionsOff) expected = 'mentions';
      if (obstacle || level === 'none') expected = undefined;
      seen.add(expected);

      const alert = alertOf(news, bo, obstacle === 'offOnServer' ? ['chat'] : []);
      expect(alert?.kind).toBe(expected);
      expect(alertOf(news, ana)).toBeUndefined();
      if (alert && hidden) expect(JSON.stringify(alert)).not.toMatch(/Ana|Flat|Tacos|sendMessage/);
      else if (alert) expect(alert).toMatchObject({ title: 'Flat', body: 'Ana: Tacos, @Bo' });
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(seen.size).toBe(3);
});

test('quiet hours follow the wall clock of the person’s zone, past midnight and on the day it changes', () => {
  const anyHour = fc.integer({ min: 0, max: 23 });
  const anyZone = fc.constantFrom(
    'Europe/Amsterdam',
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );
  const timeOf = (hour) => `${String(hour).padStart(2, '0')}:00`;
  fc.assert(
    fc.property(anyHour, anyHour, anyZone, fc.nat(48 * 4), (from, until, zone, quarters) => {
      const now = Date.parse('2027-03-27T00:00Z') + quarters * 15 * 60_000;
      const { run, alertOf } = startFlat(now);
      run(bo, 'editAlertSettings', { hasQuietHours: true, zone, quietFrom: timeOf(from) });
      run(bo, 'editAlertSettings', { quietUntil: timeOf(until) });
      const quiet = [from];
      while ((quiet.at(-1) + 1) % 24 !== until) quiet.push((quiet.at(-1) + 1) % 24);
      const hour = Number(new Date(now).toLocaleString('en-GB', { timeZone: zone, hour: 'numeric' }));
      expect(alertOf(run(ana, 'sendMessage', { messageId, text: 'Up?' }), bo) === undefined).toBe(
        quiet.includes(hour),
      );
    }),
    { seed: 2, numRuns: 300 },
  );
});

test('a reaction alerts only the author, unless it is their own or was taken back', () => {
  const { run, alertOf } = startFlat();
  const news = run(ana, 'react', { messageId: earlierId, emoji: '👍' });
  expect(alertOf(news, bo).body).toBe('Ana reacted 👍 to: Dinner?');
  const own = run(bo, 'react', { messageId: earlierId, emoji: '🎉' });
  run(ana, 'react', { messageId: earlierId, emoji: null });
  expect([alertOf(own, bo), alertOf(own, ana), alertOf(news, bo)]).toEqual([undefined, undefined, undefined]);
});

test('an alert that is late is left out once its message has been read', () => {
  const { run, alertOf } = startFlat();
  const news = run(ana, 'sendMessage', { messageId, text: 'Up?' });
  expect(alertOf(news, bo, [], 60_000).body).toBe('Ana: Up?');
  run(bo, 'markRead', { upTo: 99 });
  expect(alertOf(news, bo, [], 60_000)).toBeUndefined();
});
