export const NEARBY_TITLES = {
  startSharing: 'Sharing your location',
  stopSharing: 'Stopping location sharing',
  shareFromDevice: 'Sharing from this device',
  hideLocation: 'Hiding your location',
  stopHiding: 'Showing your location again',
  startJourney: 'Sharing your way to an event',
  endJourney: 'Ending the sharing of your way',
  checkIn: 'Check-in',
  setCheckInAudience: 'Who sees your check-in',
  checkOut: 'Checking out',
  setLocationRule: 'Who sees your location',
  removeZone: 'Removing a zone',
};
