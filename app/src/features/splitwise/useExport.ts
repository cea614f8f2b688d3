import type { GroupRow } from '@friends/core/groups/rows';
import { writeExport } from '@friends/core/splitwise/writeExport';
import { useDevice, useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { showToast } from '../../ui/toast';

/** Returns a function that saves the group's expenses as a CSV file. */
export function useExport(group: GroupRow): () => void {
  const { media } = useDevice();
  const { view } = useSession();
  const { today } = useDates();

  async function save(): Promise<void> {
    const uri = media.write(new TextEncoder().encode(writeExport(view, group.id, today)), 'text/csv');
    const name = `${group.data.name} expenses ${today}.csv`;
    await media.save({ uri, name, isForLibrary: false }).finally(() => media.release(uri));
  }

  return () =>
    void save().catch(() => showToast('The file wasn’t saved. Check your free space and try again.'));
}
