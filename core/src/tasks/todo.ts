import { currentId, presentAmong } from '../groups/rows';
import type { PersonId } from '../ids';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import type { Occurrence, TaskData, TaskDetails, TaskRow } from './rows';
import { caughtUp, type Moment } from './schedule';

/** A task's open occurrence, or its last, as it stands at one moment. */
export interface Todo extends Occurrence, Pick<TaskDetails, 'title' | 'notes' | 'due' | 'points'> {
  task: TaskRow;
  /** The person's own id for a personal task. */
  groupId: string;
  isPersonal: boolean;
  /** The row's data, moved past what has lapsed. */
  series: TaskData;
  state: 'open' | 'done' | 'lapsed' | 'deleted';
  /** It has no assignees, or they have all left. It may still be claimed. */
  isForAnyone: boolean;
  /** Who is to do it this time. */
  doerIds: PersonId[];
}

/** The assignees, from whoever has the turn. That of someone who has left passes to the next. */
export function turnOrder(reader: Reader, groupId: string, { assigneeIds, turnId }: TaskData): PersonId[] {
  const holder = turnId && currentId(reader, groupId, turnId);
  const first = Math.max(
    0,
    holder ? assigneeIds.findIndex((id) => currentId(reader, groupId, id) === holder) : 0,
  );
  return presentAmong(reader, groupId, [...assigneeIds.slice(first), ...assigneeIds.slice(0, first)]);
}

export const goesInTurns = ({ takesTurns, due }: TaskDetails): boolean => takesTurns && Boolean(due?.repeat);

export function todoOf(reader: Reader, task: TaskRow, moment: Moment): Todo {
  const groupId = homeOf(task.space);
  const current = caughtUp(task.data, moment);
  const series = current ?? task.data;
  const { occurrence, createdBy, isDone, isDeleted } = series;
  const { changes = {}, takenBy } = occurrence;
  const isPersonal = groupId === createdBy;
  const assigned = changes.assigneeIds
    ? presentAmong(reader, groupId, changes.assigneeIds)
    : turnOrder(reader, groupId, series).slice(0, goesInTurns(series) ? 1 : undefined);
  const takers = takenBy ? presentAmong(reader, groupId, [takenBy]) : [];
  return {
    ...occurrence,
    task,
    groupId,
    isPersonal,
    series,
    title: changes.title ?? series.title,
    notes: changes.notes ?? series.notes,
    due: changes.due ?? series.due,
    points: isPersonal ? 0 : (changes.points ?? series.points),
    state: isDeleted ? 'deleted' : isDone ? 'done' : current ? 'open' : 'lapsed',
    isForAnyone: !isPersonal && assigned.length === 0,
    takenBy: takers[0],
    doerIds: isPersonal ? [createdBy] : takers.length > 0 ? takers : assigned,
  };
}

export const isSnoozed = ({ snoozedUntil }: Occurrence, now: number): boolean => now < (snoozedUntil ?? 0);

/** Theirs, or for anyone and unclaimed. */
export const isFor = ({ doerIds }: Pick<Todo, 'doerIds'>, personId: PersonId): boolean =>
  doerIds.length === 0 || doerIds.includes(personId);
