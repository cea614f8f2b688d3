import { mayDeleteList } from '@friends/core/lists/access';
import { restoreList } from '@friends/core/lists/listCommands';
import { deletedLists } from '@friends/core/lists/views';
import type { ReactNode } from 'react';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { DeletedSection } from '../../ui/DeletedSection';
import { refOf } from './useList';

/** Those of a group's, or of my own, that I can bring back. */
export function DeletedLists({ groupId }: { groupId: string }): ReactNode {
  const run = useRun();
  const lists = useLive(
    ({ view, personId }) => deletedLists(view, groupId).filter((list) => mayDeleteList(view, list, personId)),
    [groupId],
  );
  return (
    <DeletedSection
      items={lists.map((list) => ({
        key: list.id,
        title: list.data.name,
        onRestore: () => run(restoreList, refOf(list)),
      }))}
    />
  );
}
