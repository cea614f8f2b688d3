import { editTask } from '@friends/core/tasks/commands';
import { editTaskOnce } from '@friends/core/tasks/occurrenceCommands';
import type { Occurrence } from '@friends/core/tasks/rows';
import type { Todo } from '@friends/core/tasks/todo';
import { useRun } from '../../../session/useRun';
import { useRoundRef } from '../useTodos';

/** Changes a task, or if it repeats only its open occurrence. */
export function useChangeThisOne(todo: Todo): (changes: NonNullable<Occurrence['changes']>) => boolean {
  const run = useRun();
  const ref = useRoundRef(todo);
  return (changes) =>
    todo.series.due?.repeat ? run(editTaskOnce, { ...ref, changes }) : run(editTask, { ...ref, changes });
}
