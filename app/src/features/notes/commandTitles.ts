export const NOTE_TITLES = {
  addNote: 'New note',
  editNote: 'Edit to a note',
  keepNote: 'Keeping a note or returning it to the inbox',
  moveNote: 'Moving a note',
  deleteNote: 'Deleting a note',
  restoreNote: 'Restoring a note',
  sortIntoTask: 'Task from a note',
  sortIntoEvent: 'Event from a note',
  sortIntoList: 'Items from a note',
  undoSorting: 'Undoing the sorting of a note',
};
