import { HOLIDAY, stopAt } from '@friends/dev/harness/trips';
import { newIds, photo, step } from './cast';

const [tripId, stopId] = newIds();

export const tripsTour = [
  step('createTrip', 'member', { tripId, details: HOLIDAY }),
  step('editTrip', 'member', { tripId, changes: { title: 'Portugal' } }),
  step('addStop', 'member', (actor) => ({
    tripId,
    stopId,
    details: stopAt('Porto'),
    photos: [photo(actor)],
  })),
  step('shareTrip', 'member', { tripId, audience: 'friends' }),
  step('editStop', 'nobody', { tripId, stopId, changes: { text: 'Steep' } }),
  step('deleteStop', 'nobody', { tripId, stopId }),
  step('restoreStop', 'nobody', { tripId, stopId }),
  step('comeOnTrip', 'member', { tripId, isComing: false }),
  step('followTrip', 'own', { tripId, follows: true }),
  step('deleteTrip', 'nobody', { tripId }),
  step('restoreTrip', 'nobody', { tripId }),
];
