import { atHome } from '../people/commands';
import { z } from 'zod';
import { InGroup, members } from '../groups/access';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { alertKinds } from './alert';
import { AlertChoices, AlertLevel, AlertSettings, alertSettingsOf, GroupAlerts } from './rows';

export const editAlertSettings = defineCommand({
  name: 'editAlertSettings',
  input: AlertChoices.partial(),
  ...atHome,
  run: (changes, tx) => changeSettings(tx, changes),
});

export const switchAlertKind = defineCommand({
  name: 'switchAlertKind',
  input: z.object({ kind: z.enum(alertKinds), isOn: z.boolean() }),
  ...atHome,
  run({ kind, isOn }, tx) {
    const others = alertSettingsOf(tx, tx.actor).kindsOff.filter((each) => each !== kind);
    changeSettings(tx, { kindsOff: isOn ? others : [...others, kind] });
  },
});

export const setGroupAlerts = defineCommand({
  name: 'setGroupAlerts',
  input: InGroup.extend({ level: AlertLevel }),
  homes: ({ groupId }, actor) => [groupId, actor],
  allow: members,
  run: ({ groupId, level }, tx) => tx.put(GroupAlerts, mainSpace(tx.actor), { id: groupId, data: { level } }),
});

function changeSettings(tx: Transaction, changes: Partial<AlertSettings>): void {
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  const data = { ...alertSettingsOf(tx, tx.actor), ...Object.fromEntries(given) };
  tx.put(AlertSettings, mainSpace(tx.actor), { id: tx.actor, data });
}
