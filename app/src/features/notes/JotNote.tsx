import { addNote } from '@friends/core/notes/commands';
import { NoteText } from '@friends/core/notes/rows';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useClient, useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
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
  const session = useSession();
  const client = useClient();
  const save = useSave();
  const group = useGroup(groupId);
  const keepToastsAbove = useToastsAbove(below);
  const draftName = `noteDraft/${place}`;
  const text = useLive(({ local }) => local.get(draftName) ?? '', [draftName]);
  const [error, setError] = useState<string>();

  function type(typed: string): void {
    setError(undefined);
    void session.local.set(draftName, typed || undefined);
  }

  function add(): void {
    const failure =
      NoteText.safeParse(text).error?.issues[0]?.message ??
      save(addNote, { groupId, noteId: client.newId(), text });
    if (failure) setError(failure);
    else type('');
  }

  return (
    <View onLayout={keepToastsAbove} style={BAR}>
      <AddLine
        takesLines="typed"
        label="Jot a note"
        placeholder={group ? 'Jot a group note' : 'Jot a personal note'}
        value={text}
        error={error}
        onChange={type}
        onAdd={add}
      />
    </View>
  );
}
