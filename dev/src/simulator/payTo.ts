import { removeWayToPay, setWayToPay, sharePayTo } from '@friends/core/payTo/commands';
import type { Move } from './Move';

export const payToMoves: Move[] = [
  [
    1,
    ({ device, random }) =>
      random.below(3) === 0
        ? device.session.run(removeWayToPay, { type: 'paypal' })
        : device.session.run(setWayToPay, { way: { type: 'paypal', account: `name${random.below(100)}` } }),
  ],
  [
    1,
    ({ device, groupId, random }) =>
      device.session.run(sharePayTo, { groupId, isShared: random.below(3) > 0 }),
  ],
];
