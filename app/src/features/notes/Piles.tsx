import { groupBy } from '@friends/core/collections';
import { isFinished, type Pile, pileOf } from '@friends/core/notes/rows';
import { notesIn } from '@friends/core/notes/views';
import { KEPT_DAYS } from '@friends/core/reminders/sweep';
import { type ReactNode, useState } from 'react';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListSection } from '../../ui/ListSection';
import { TOOLS } from '../groups/emblems';
import { useHomes } from '../groups/useHomes';
import { NoteLink } from './NoteLink';

const SOON_GONE = `Gone after ${KEPT_DAYS} days`;

/** The notes of one home, or of all of mine. */
export function Piles({ groupId }: { groupId?: string }): ReactNode {
  const homes = useHomes('notes', groupId).map(({ id }) => id);
  const notes = useLive(({ view }) => notesIn(view, homes), [homes.join()]);
  const [showsFinished, setShowsFinished] = useState(false);
  const piles = groupBy(notes, ({ data }) => pileOf(data));
  const finished = notes.filter(({ data }) => isFinished(data)).length;
  const section = (pile: Pile, title: string, note?: string): ReactNode => (
    <ListSection title={title} note={note} items={piles.get(pile) ?? []}>
      {(each) => <NoteLink key={each.id} note={each} namesHome={!groupId} />}
    </ListSection>
  );

  return (
    <>
      {notes.length === finished && !(showsFinished && finished > 0) && (
        <EmptyState
          emblems={[TOOLS.notes]}
          title={finished > 0 ? 'All sorted' : 'Jot it now, sort it later'}
          body="Write whatever comes to mind below. Each line can become a task, a list item or an event."
        />
      )}
      {section('inbox', 'To sort')}
      {section('kept', 'Kept')}
      {showsFinished && section('sorted', 'Sorted', SOON_GONE)}
      {showsFinished && section('deleted', 'Deleted', SOON_GONE)}
      {finished > 0 && (
        <Button
          variant="plain"
          label={`${showsFinished ? 'Hide' : 'Show'} sorted and deleted`}
          onPress={() => setShowsFinished(!showsFinished)}
        />
      )}
    </>
  );
}
