import { mayDeleteList } from '@friends/core/lists/access';
import { restoreList } from '@friends/core/lists/listCommands';
import { KEPT_DAYS } from '@friends/core/lists/sweep';
import { deletedLists } from '@friends/core/lists/views';
import type { ReactNode } from 'react';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Chip } from '../../ui/Chip';
import { ListSection } from '../../ui/ListSection';
import { Row } from '../../ui/Row';
import { refOf } from './useList';

/** Those of a group's, or of my own, that I can bring back. */
export function DeletedLists({ groupId }: { groupId: string }): ReactNode {
  const run = useRun();
  const lists = useLive(
    ({ view, personId }) => deletedLists(view, groupId).filter((list) => mayDeleteList(view, list, personId)),
    [groupId],
  );
  return (
    <ListSection title="Deleted" note={`Kept for ${KEPT_DAYS} days`} items={lists}>
      {(list) => (
        <Row
          key={list.id}
          title={list.data.name}
          controls={
            <Chip label="Restore" about={list.data.name} onPress={() => run(restoreList, refOf(list))} />
          }
        />
      )}
    </ListSection>
  );
}
