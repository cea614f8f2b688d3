import { listOf } from '@friends/core/lists/rows';
import { type NoteLine, withoutHeadingSigns } from '@friends/core/notes/lines';
import type { NoteRow, OfNote, SortedLineData } from '@friends/core/notes/rows';
import { undoSorting } from '@friends/core/notes/unsorting';
import { mayTakeBack, pathTo, refOf, sortingsOf } from '@friends/core/notes/views';
import { joined } from '@friends/core/words';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { IconButton } from '../../../ui/IconButton';
import { ListSection } from '../../../ui/ListSection';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { Tile } from '../../../ui/Tile';
import { TOOLS } from '../../groups/emblems';
import { wordOtherHome } from '../wording';

/** Where a note's lines went. */
export function SortedLines({ note, lines }: { note: NoteRow; lines: readonly NoteLine[] }): ReactNode {
  return (
    <ListSection title="Sorted" items={sortingsOf(lines)}>
      {(sorted) => <SortedRow key={sorted.commandId} {...refOf(note)} sorted={sorted} />}
    </ListSection>
  );
}

function SortedRow({ groupId, noteId, sorted }: OfNote & { sorted: SortedLineData }): ReactNode {
  const go = useGo();
  const run = useRun();
  const { text, tool, toId, thingId, commandId } = sorted;
  const path = useLive(({ view }) => pathTo(view, sorted), [sorted]);
  const mayUndo = useLive(({ view, personId }) => mayTakeBack(view, sorted, personId), [sorted]);
  const place = useLive(
    ({ view }) => {
      const list = tool === 'lists' && listOf(view, { groupId: toId, listId: thingId });
      return joined([
        list ? `On ${list.data.name}` : `In ${TOOLS[tool].label}`,
        wordOtherHome(view, groupId, toId),
      ]);
    },
    [groupId, thingId, toId, tool],
  );
  const link = (
    <Text variant="detail" weight="semibold" color="accentText">
      {place}
    </Text>
  );
  return (
    <Row
      title={withoutHeadingSigns(text)}
      detail={path ? link : 'No longer there'}
      maxLines={2}
      leading={<Tile emblem={TOOLS[tool]} />}
      onPress={path ? () => go.toPath(path) : undefined}
      controls={
        mayUndo && (
          <IconButton
            variant="quiet"
            label={`Take back “${text}”`}
            icon={Undo2}
            onPress={() => run(undoSorting, { groupId, noteId, toId, commandId })}
          />
        )
      }
    />
  );
}
