import type { History } from '@friends/client/types';
import { currentId } from '@friends/core/groups/rows';
import { mainSpace } from '@friends/core/sync/space';
import { Completion, type CompletionRow } from '@friends/core/tasks/rows';
import { historyThread } from '@friends/core/tasks/views';
import { useLive } from '../../../session/useLive';
import { useTaskHomes } from '../useTodos';

interface TaskHistory {
  /** Newest first. */
  completions: CompletionRow[];
  /** Each home's. */
  states: History[];
  loadOlder: () => void;
}

/** A group's, or across my homes what I did or helped with, as far back as all of them are loaded. */
export function useHistory(groupId: string | undefined): TaskHistory {
  const homes = useTaskHomes(groupId);
  return useLive(
    (session) => {
      const { view, personId: me } = session;
      const threads = homes.map((home) => {
        const [rows, state] = [
          view.list(Completion, mainSpace(home), ''),
          session.history(historyThread(home)),
        ];
        const isMine = ({ data }: CompletionRow): boolean =>
          [data.doerId, ...data.helperIds].some((id) => currentId(view, home, id) === me);
        return {
          state,
          from: state === 'complete' ? 0 : (rows[0]?.sort ?? 0),
          rows: groupId ? rows : rows.filter(isMine),
        };
      });
      const loadedFrom = Math.max(...threads.map(({ from }) => from));
      return {
        completions: threads
          .flatMap(({ rows }) => rows.filter(({ sort }) => sort >= loadedFrom))
          .sort((a, b) => b.sort - a.sort),
        states: threads.map(({ state }) => state),
        loadOlder() {
          for (const home of homes) void session.loadOlder(historyThread(home));
        },
      };
    },
    [groupId, homes],
  );
}
