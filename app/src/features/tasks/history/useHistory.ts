import { currentId } from '@friends/core/groups/rows';
import type { PersonId } from '@friends/core/ids';
import { mainSpace } from '@friends/core/sync/space';
import { Completion, type CompletionRow } from '@friends/core/tasks/rows';
import { historyThread } from '@friends/core/tasks/views';
import { useLive } from '../../../session/useLive';
import { useTaskHomes } from '../useTodos';
import type { Loaded } from './ByDay';

/** A group's, one person's part in that, or my part across my homes, as far back as all of them are loaded. */
export function useHistory(groupId: string | undefined, personId?: PersonId): Loaded<CompletionRow> {
  const homes = useTaskHomes(groupId);
  return useLive(
    (session) => {
      const { view, personId: me } = session;
      const threads = homes.map((home) => {
        const [rows, state] = [
          view.list(Completion, mainSpace(home), ''),
          session.history(historyThread(home)),
        ];
        const isTheirs = ({ data }: CompletionRow): boolean =>
          [data.doerId, ...data.helperIds, ...data.awards.map((award) => award.personId)].some(
            (id) => currentId(view, home, id) === (personId ?? me),
          );
        return {
          state,
          from: state === 'complete' ? 0 : (rows[0]?.sort ?? 0),
          rows: groupId && !personId ? rows : rows.filter(isTheirs),
        };
      });
      const loadedFrom = Math.max(...threads.map(({ from }) => from));
      return {
        rows: threads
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
