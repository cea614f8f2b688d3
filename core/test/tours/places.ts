import { newId, step } from './cast';

const tipId = newId();
const place = { id: 'osm-n1', name: 'Corner Café', category: 'cafe' };

export const PLACES_TOUR = [
  step('addTip', 'own', { tipId, place, text: 'Try the apple pie' }),
  step('editTip', 'nobody', { tipId, text: 'Try the plum pie' }),
  step('deleteTip', 'own', { tipId }),
  step('shareTypedPlace', 'own', { name: 'The allotment', isShared: true }),
];
