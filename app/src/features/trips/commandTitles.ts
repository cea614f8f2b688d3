export const TRIP_TITLES = {
  createTrip: 'New trip',
  editTrip: 'Edit to a trip',
  shareTrip: 'Who sees a trip',
  comeOnTrip: 'Whether you are on a trip',
  deleteTrip: 'Deleting a trip',
  restoreTrip: 'Restoring a trip',
  addStop: 'New stop',
  editStop: 'Edit to a stop',
  deleteStop: 'Deleting a stop',
  restoreStop: 'Restoring a stop',
  followTrip: 'Following a trip',
};
