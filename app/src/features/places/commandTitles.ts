export const PLACE_TITLES = {
  addTip: 'New tip',
  editTip: 'Edit to a tip',
  deleteTip: 'Deleting a tip',
  shareTypedPlace: 'Who can find a place',
};
