import type { Teller } from '../activity/story';
import { startingWords } from '../events/startingWords';
import { notePath } from '../paths';
import { noteOf } from './rows';

const noteAdded: Teller = ({ reader, groupId, actor, subjectId: noteId }) => {
  const note = noteOf(reader, { groupId, noteId })?.data;
  if (!note || note.isDeleted) return undefined;
  const { title, description: goesOn } = startingWords(note.text);
  return {
    sentence: `${actor} added the note “${title}${goesOn && '…'}”`,
    path: notePath(groupId, noteId),
    tool: 'notes',
  };
};

export const noteTellers = { noteAdded };
