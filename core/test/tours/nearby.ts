import { bo, newId, server, step } from './cast';

const device = { key: newId(), name: 'Phone' };
const point = { lat: 52.37, lng: 4.89 };

export const NEARBY_TOUR = [
  step('startSharing', 'own', { device, hours: 1 }),
  step('shareFromDevice', 'own', { device: { key: newId(), name: 'Tablet' } }),
  step('setLocationRule', 'own', { situation: 'home', changes: { area: { centre: point, radius: 200 } } }),
  step('removeZone', 'own', { situation: 'home' }),
  step('startJourney', 'own', { device, title: 'Dinner', people: [bo], destination: point }),
  step('endJourney', 'own'),
  step('checkIn', 'own', {
    place: { id: 'osm-n1', name: 'Corner Café', category: 'cafe', point },
    audience: 'friends',
  }),
  step('setCheckInAudience', 'own', { placeId: 'osm-n1', audience: 'closeFriends' }),
  step('checkOut', 'own'),
  step('hideLocation', 'own', { hours: 8 }),
  step('stopHiding', 'own'),
  server('tidySharing'),
  step('stopSharing', 'own'),
];
