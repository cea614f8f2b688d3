import { isSameRepeat, repeatMoved } from '../repeats/choices';
import type { Reader } from '../sync/source';
import { dateOf } from '../time/localTime';
import { type Occurrence, OneTimeChanges, TaskDetails } from './rows';
import { goesInTurns, type Todo, turnOrder } from './todo';

/** What an editor starts from: the open occurrence with its series' repeat, and turns from whoever is on. */
export function editableDetails(reader: Reader, { groupId, series, changes, due }: Todo): TaskDetails {
  const assigneeIds = (!goesInTurns(series) && changes?.assigneeIds) || turnOrder(reader, groupId, series);
  return TaskDetails.parse({
    ...series,
    ...changes,
    assigneeIds,
    due: due && { ...due, repeat: series.due?.repeat },
  });
}

/** Undefined unless the task repeats, and one occurrence could have all of these changes to itself. */
export function asOneTimeChanges(before: TaskDetails, changes: Partial<TaskDetails>): Occurrence['changes'] {
  const { due, assigneeIds } = changes;
  if (!before.due?.repeat || (assigneeIds && goesInTurns(before))) return undefined;
  const { start, repeat } = before.due;
  // An editor's repeat follows its date, which is no wish to change the series.
  const unchanged = due ? [repeat, repeatMoved(repeat, dateOf(start), dateOf(due.start))] : [];
  if (due && !unchanged.some((each) => isSameRepeat(each, due.repeat))) return undefined;
  return OneTimeChanges.strict().safeParse({ ...changes, ...(due && { due: { ...due, repeat: undefined } }) })
    .data;
}
