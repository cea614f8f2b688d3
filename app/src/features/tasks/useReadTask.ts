import { type QuickAddSetting, readTask, type TaskReading } from '@friends/core/tasks/quickAdd';
import { useDevice, useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';

type Where = Pick<QuickAddSetting, 'home' | 'groups' | 'rejected'>;

/** Reads a line as I would mean it, here and now. */
export function useReadTask(): (line: string, where: Where) => TaskReading {
  const { view, personId: me } = useSession();
  const { clock } = useDevice().ports;
  const { zone, dateAs } = useDates();
  return (line, where) => {
    const isMonthFirst = !dateAs('shortDate', '2001-11-22').startsWith('22');
    return readTask(view, line, { ...where, me, now: clock.now(), zone, isMonthFirst });
  };
}
