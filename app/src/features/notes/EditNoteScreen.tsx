import { editNote } from '@friends/core/notes/commands';
import { refOf } from '@friends/core/notes/views';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useScreenForm } from '../../navigation/useScreenForm';
import { useSave } from '../../session/useRun';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextBox } from '../../ui/TextField';
import { type OpenNote, useNote } from './useNote';

const WHOLE_PAGE = { flexGrow: 1 };

export function EditNoteScreen({ route: { params } }: ScreenProps<'EditNote'>): ReactNode {
  const current = useNote(params);
  // Kept once known, so that what is being typed stays if someone moves the note away.
  const [opened, setOpened] = useState(current);
  if (current && current.note.id !== opened?.note.id) setOpened(current);
  if (opened?.note.id !== params.noteId) return <Missing what="note" groupId={params.groupId} tool="notes" />;
  return <NoteForm key={params.noteId} {...opened} />;
}

function NoteForm({ note, home }: OpenNote): ReactNode {
  const go = useGo();
  const save = useSave();
  const form = useScreenForm({
    schema: editNote.input,
    initial: { ...refOf(note), base: note.data.text, text: note.data.text },
    save: (input) => (input.text === input.base ? undefined : save(editNote, input)),
    onSaved: () => go.backTo('Note', refOf(note)),
  });
  return (
    <Screen
      header={<Header title="Edit note" subtitle={home.name} onBack={go.back} />}
      footer={
        <>
          <ErrorText error={form.errorAt('text') ?? form.failure} />
          <Button label="Save" onPress={form.submit} />
        </>
      }
    >
      <TextBox label="Note" multiline autoFocus style={WHOLE_PAGE} {...form.field('text')} />
    </Screen>
  );
}
