import { LUCK_LENGTH } from '../../src/draws/luck';
import { ana, cleo, newIds, server, step } from './cast';

const [drawId, exclusionId, wishId, linkId, gran] = newIds();
const luck = Array(LUCK_LENGTH).fill(0);
const details = { title: 'Midwinter', description: '', budget: null, occasion: { date: '2027-12-21' } };
const visit = { linkId, device: 'tablet' };

export const DRAWS_TOUR = [
  step('addPlaceholder', 'member', { personId: gran, name: 'Gran' }),
  step('createDraw', 'member', { drawId, details, people: [cleo] }),
  step('editDraw', 'nobody', { drawId, changes: { budget: { amount: 2000, currency: 'EUR' } } }),
  step('joinDraw', 'member', (actor) => ({ drawId, people: [actor] })),
  step('joinDraw', 'nobody', { drawId, people: [gran] }),
  step('addExclusion', 'nobody', { drawId, exclusionId, giverId: ana, people: [cleo] }),
  step('removeExclusion', 'nobody', { drawId, exclusionId }),
  step('setWish', 'member', (actor) => ({ drawId, wishId, personId: actor, text: 'Socks' })),
  step('setWish', 'nobody', (actor) => ({ drawId, wishId, personId: actor, text: null })),
  server('drawNames', { drawId, luck }),
  step('unwrapName', 'nobody', { drawId, personId: ana, round: 1 }),
  server('makeSeatLink', { drawId, personId: gran, linkId }),
  server('openSeat', visit, gran),
  server('setSeatWish', { ...visit, wishId, text: 'Tea' }, gran),
  step('endSeatLink', 'nobody', { drawId, personId: gran, linkId }),
  step('leaveDraw', 'nobody', { drawId, personId: cleo }),
  server('mendDraws', { luck }),
  step('deleteDraw', 'nobody', { drawId }),
];
