import { step } from './cast';

export const PAY_TO_TOUR = [
  step('setWayToPay', 'own', { way: { type: 'paypal', account: 'ana' } }),
  step('sharePayTo', 'member', { isShared: true }),
  step('removeWayToPay', 'own', { type: 'paypal' }),
];
