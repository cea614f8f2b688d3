import type { MessageRow } from '@friends/core/chat/rows';
import { addNote, deleteNote } from '@friends/core/notes/commands';
import { NoteText } from '@friends/core/notes/rows';
import { homeOf } from '@friends/core/sync/space';
import { firstProblem } from '@friends/core/text';
import { useClient } from '../../session/contexts';
import { useRun } from '../../session/useRun';
import type { Action } from '../../ui/Button';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { TOOLS } from '../groups/emblems';
import { type Home, useHomes } from '../groups/useHomes';

/** For a message's menu: copies its words to my own notes, or to those of its group. */
export function useKeepMessage({ space, data: { text, at, burst } }: MessageRow): Action | false {
  const client = useClient();
  const run = useRun();
  const show = useDialog();
  const homes = useHomes('notes').filter(({ id, isPersonal }) => isPersonal || id === homeOf(space));

  function keepIn({ id: groupId, name, isPersonal }: Home): void {
    const ref = { groupId, noteId: client.newId() };
    const failure = firstProblem(NoteText, text);
    if (failure) showToast(failure);
    else if (run(addNote, { ...ref, text, at }))
      showToast(`Saved to ${isPersonal ? 'your notes' : `the notes of ${name}`}`, () => run(deleteNote, ref));
  }

  const actions = homes.map((home) => ({
    key: home.id,
    label: home.name,
    icon: home.emblem.icon,
    onPress: () => keepIn(home),
  }));
  const [first, second] = actions;
  if (!first || !text || burst) return false;
  const ask = (): void => show({ type: 'menu', title: 'Who is the note for?', actions });
  return { label: 'Save to notes', icon: TOOLS.notes.icon, onPress: second ? ask : first.onPress };
}
