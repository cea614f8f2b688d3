import { setWayToPay, sharePayTo } from '@friends/core/payTo/commands';
import type { Circle } from './groups';

/** The IBANs are the banks' own examples, and no link leads to a real account. */
export async function seedPayTo({ ana, bo, cleo, flat, lisbon }: Circle): Promise<void> {
  const accounts = [
    [ana, 'NL91 ABNA 0417 1643 00', 'Ana Silva', [flat, lisbon]],
    [bo, 'DE89 3704 0044 0532 0130 00', 'Bo Lindqvist', [flat]],
    [cleo, 'FR14 2004 1010 0505 0001 3M02 606', 'Cleo Martin', [lisbon]],
  ] as const;
  bo.run(setWayToPay, { way: { type: 'own', name: 'Pay link', account: 'https://pay.example/bo/{amount}' } });
  for (const [device, account, name, groups] of accounts) {
    device.run(setWayToPay, { way: { type: 'iban', account, name } });
    for (const groupId of groups) device.run(sharePayTo, { groupId, isShared: true });
  }
  await Promise.all(accounts.map(([device]) => device.sent()));
}
