import { addNote } from '@friends/core/notes/commands';
import { NoteText } from '@friends/core/notes/rows';
import { firstProblem } from '@friends/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClient } from '../../session/contexts';
import { useDraftLine } from '../../session/useDraftLine';
import { useSave } from '../../session/useRun';
import { AddLine } from '../../ui/AddLine';
import { space } from '../../ui/theme';
import { useToastsAbove } from '../../ui/toastOffset';
import { useGroup } from '../groups/useGroups';

const BAR = { gap: space.xs };

interface JotNoteProps {
  groupId: string;
  /** What the device keeps the draft by. */
  place: string;
  /** The height of what lies under it. */
  below: number;
}

export function JotNote({ groupId, place, below }: JotNoteProps): ReactNode {
  const client = useClient();
  const save = useSave();
  const group = useGroup(groupId);
  const keepToastsAbove = useToastsAbove(below);
  const [line, setError] = useDraftLine(`noteDraft/${place}`);

  function add(): void {
    const text = line.value;
    const failure = firstProblem(NoteText, text) ?? save(addNote, { groupId, noteId: client.newId(), text });
    if (failure) setError(failure);
    else line.onChange('');
  }

  return (
    <View onLayout={keepToastsAbove} style={BAR}>
      <AddLine
        takesLines="typed"
        label="Jot a note"
        placeholder={group ? 'Jot a group note' : 'Jot a personal note'}
        {...line}
        onAdd={add}
      />
    </View>
  );
}
