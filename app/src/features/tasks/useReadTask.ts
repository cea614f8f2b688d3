import { type QuickAddSetting, readTask, type TaskReading } from '@friends/core/tasks/quickAdd';
import { useDevice, useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { writesMonthFirst } from '../../wording/dates';

type Where = Pick<QuickAddSetting, 'home' | 'groups' | 'rejected'>;

/** Reads a line as I would mean it, here and now. */
export function useReadTask(): (line: string, where: Where) => TaskReading {
  const { view, personId: me } = useSession();
  const { clock } = useDevice().ports;
  const dates = useDates();
  return (line, where) =>
    readTask(view, line, {
      ...where,
      me,
      now: clock.now(),
      zone: dates.zone,
      isMonthFirst: writesMonthFirst(dates),
    });
}
