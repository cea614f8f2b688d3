import { linesIn } from '@friends/core/notes/lines';
import { pileOf } from '@friends/core/notes/rows';
import { refOf } from '@friends/core/notes/views';
import { joined } from '@friends/core/words';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { useToastsAbove } from '../../ui/toastOffset';
import { NextStep } from './NextStep';
import { Paper } from './Paper';
import { Proposals } from './sorting/Proposals';
import { SortedLines } from './sorting/SortedLines';
import { useChoices } from './sorting/useChoices';
import { type OpenNote, useNote } from './useNote';
import { useNoteMenu } from './useNoteMenu';
import { wordOrigin } from './wording';

const TITLES = { inbox: 'Note', kept: 'Kept note', sorted: 'Sorted note', deleted: 'Deleted note' };

export function NoteScreen({ route: { params } }: ScreenProps<'Note'>): ReactNode {
  const opened = useNote(params);
  if (!opened)
    return (
      <Missing what="note" groupId={params.groupId} tool="notes" why="It may have been moved or deleted." />
    );
  return <NotePage key={params.noteId} {...opened} />;
}

function NotePage({ note, home }: OpenNote): ReactNode {
  const go = useGo();
  const dates = useDates();
  const showMenu = useNoteMenu(note);
  const keepToastsAbove = useToastsAbove(space.gutter);
  const origin = useLive(({ view, personId }) => wordOrigin(view, note, personId, dates), [dates, note]);
  const lines = useLive(({ view }) => linesIn(view, note), [note]);
  const pile = pileOf(note.data);
  const choices = useChoices(home.id, pile === 'inbox' ? lines : undefined);
  return (
    <Screen
      header={
        <Header
          title={TITLES[pile]}
          subtitle={joined([home.name, origin])}
          onBack={go.back}
          actions={[
            { label: 'Edit note', icon: Pencil, onPress: () => go.to('EditNote', refOf(note)) },
            { label: 'Note options', icon: Ellipsis, onPress: showMenu },
          ]}
        />
      }
      footer={
        <View onLayout={keepToastsAbove}>
          <NextStep note={note} parts={choices.parts} />
        </View>
      }
    >
      <Paper text={note.data.text} mayFold={pile === 'inbox'} />
      {pile === 'inbox' && <Proposals {...choices} />}
      <SortedLines note={note} lines={lines} />
    </Screen>
  );
}
