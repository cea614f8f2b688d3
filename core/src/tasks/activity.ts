import type { Teller } from '../activity/story';
import { taskPath } from '../paths';
import { taskOf } from './rows';

/** Its `part` is the child or placeholder for whom the actor did it. */
const aboutTask =
  (deed: string, isDeleted = false): Teller =>
  ({ reader, groupId, actor, subjectId, part, nameOf }) => {
    const task = taskOf(reader, groupId, subjectId)?.data;
    if (task?.isDeleted !== isDeleted) return undefined;
    const sentence = `${actor} ${deed} “${task.title}”${part ? ` for ${nameOf(part)}` : ''}`;
    return { sentence, path: taskPath(groupId, subjectId), tool: 'tasks' };
  };

export const taskTellers = {
  taskAdded: aboutTask('added the task'),
  taskDone: aboutTask('ticked off'),
  taskDeleted: aboutTask('deleted the task', true),
};
