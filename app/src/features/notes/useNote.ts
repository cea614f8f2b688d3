import { noteOf, type NoteRow, type OfNote } from '@friends/core/notes/rows';
import { useLive } from '../../session/useLive';
import { type Home, useHomes } from '../groups/useHomes';

export interface OpenNote {
  note: NoteRow;
  home: Home;
}

/** Undefined if it is gone or its tool is off. */
export function useNote({ groupId, noteId }: OfNote): OpenNote | undefined {
  const [home] = useHomes('notes', groupId);
  const note = useLive(({ view }) => noteOf(view, { groupId, noteId }), [groupId, noteId]);
  return home && note && { note, home };
}
