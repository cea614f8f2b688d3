import { DINNER } from '@friends/dev/harness/circle';
import { BLANK_TASK } from '../../src/tasks/rows';
import { groupId, newIds, step } from './cast';

const [noteId, spareId, movedId, listId, commandId] = newIds();
const line = (text) => ({ noteId, toId: groupId, lines: [{ text, nth: 0 }] });

export const NOTES_TOUR = [
  ...[noteId, spareId].map((id) => step('addNote', 'member', { noteId: id, text: 'Bins\nDinner' })),
  step('editNote', 'member', { noteId, base: 'Bins\nDinner', text: 'Bins\nDinner\nMilk' }),
  step('sortIntoTask', 'member', { ...line('Bins'), details: { ...BLANK_TASK, title: 'Bins' } }),
  step('sortIntoEvent', 'member', { ...line('Dinner'), details: DINNER }),
  step('createList', 'member', { listId, name: 'Corner shop', isShopping: true }),
  step('sortIntoList', 'member', { ...line('Milk'), listId, text: 'Milk' }),
  step('undoSorting', 'member', { noteId, toId: groupId, commandId }),
  step('keepNote', 'member', { noteId, isKept: true }),
  step('deleteNote', 'member', { noteId }),
  step('restoreNote', 'member', { noteId }),
  step('moveNote', 'nobody', (actor) => ({ noteId: spareId, toId: actor, newId: movedId })),
];
