import { groupBy } from '../collections';
import { taskPath } from '../paths';
import type { Findable } from '../search/findable';
import { mainSpace } from '../sync/space';
import { PERSONAL } from '../words';
import { ChecklistItem, Task } from './rows';

/** The open ones, and then those finished lately. */
export const findableTasks: Findable = {
  heading: 'Tasks',
  tool: 'tasks',
  list({ reader, groups, friends, me }) {
    const isWithinGroup = friends === undefined;
    return [...(isWithinGroup ? [] : [undefined]), ...groups]
      .flatMap((group) => {
        const home = group?.id ?? me;
        const checklists = groupBy(reader.list(ChecklistItem, mainSpace(home)), ({ parent }) => parent);
        return reader
          .list(Task, mainSpace(home))
          .filter(({ data }) => !data.isDeleted)
          .reverse()
          .map(({ id, data: { title, notes, isDone } }) => ({
            key: `${home}/${id}`,
            title,
            otherTexts: [notes, ...(checklists.get(id) ?? []).map(({ data }) => data.text)],
            note: `${isDone ? 'Done · ' : ''}${group?.data.name ?? PERSONAL}`,
            path: taskPath(home, id),
            group,
            isDone,
          }));
      })
      .sort((a, b) => Number(a.isDone) - Number(b.isDone));
  },
};
