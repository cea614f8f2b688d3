import { removeManaged } from '@friends/core/groups/placeholders';
import { importOf, type OfImport } from '@friends/core/splitwise/rows';
import { leftOverFrom, undoImport } from '@friends/core/splitwise/undo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useRun } from '../../session/useRun';
import { showToast } from '../../ui/toast';

/** Returns a function that takes out an import's entries, and the placeholders that only those named. */
export function useUndoImport(): (ref: OfImport) => void {
  const { view } = useSession();
  const { now } = useDates();
  const run = useRun();
  return (ref) => {
    const done = importOf(view, ref);
    if (!run(undoImport, ref) || !done) return;
    for (const personId of leftOverFrom(view, done, now))
      run(removeManaged, { groupId: ref.groupId, personId });
    showToast('Import undone');
  };
}
