export const DRAW_TITLES = {
  createDraw: 'New gift draw',
  editDraw: 'Edit to a gift draw',
  deleteDraw: 'Deleting a gift draw',
  joinDraw: 'Joining or adding to a gift draw',
  leaveDraw: 'Leaving a gift draw',
  addExclusion: 'Exclusion in a gift draw',
  removeExclusion: 'Removing an exclusion',
  setWish: 'Wish',
  endSeatLink: 'Ending a seat’s link',
};
