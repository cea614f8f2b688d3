import { NOBODY, recordActivity } from '../activity/rows';
import { members } from '../groups/access';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import { OfTask } from './access';
import { setAlarms } from './changeTask';
import { checklistOf, subtasksOf } from './checklist';
import { ChecklistItem, Task, taskOf } from './rows';

/** Moves a personal task into a group, with its checklist and subtasks. Its history stays private. */
export const shareTask = defineCommand({
  name: 'shareTask',
  input: OfTask,
  tool: 'tasks',
  homes: ({ groupId }, actor) => [groupId, actor],
  allow: members,
  run({ groupId, taskId }, tx) {
    const [task, space] = [taskOf(tx, tx.actor, taskId), mainSpace(groupId)];
    if (!task || task.data.isDeleted) return 'not_found';
    for (const each of [task, ...subtasksOf(tx, task)]) {
      const { id } = each;
      const data = { ...each.data, latest: null, changedAt: tx.now };
      tx.create(Task, space, { id, parent: each === task ? undefined : taskId, data });
      for (const item of checklistOf(tx, each))
        tx.create(ChecklistItem, space, { id: item.id, parent: id, data: item.data });
      tx.remove(Task, each);
      setAlarms(tx, each);
      setAlarms(tx, { space, id });
    }
    recordActivity(tx, groupId, { type: 'taskAdded', subjectId: taskId }, NOBODY);
  },
});
