import type { Feature } from '../sync/model';
import { addNote, deleteNote, editNote, keepNote, moveNote, restoreNote } from './commands';
import { Note, SortedLine } from './rows';
import { sortIntoEvent, sortIntoList, sortIntoTask } from './sorting';
import { undoSorting } from './unsorting';

export const notes: Feature = {
  kinds: [Note, SortedLine],
  commands: [
    addNote,
    editNote,
    keepNote,
    moveNote,
    deleteNote,
    restoreNote,
    sortIntoTask,
    sortIntoEvent,
    sortIntoList,
    undoSorting,
  ],
};
