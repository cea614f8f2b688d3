import { soonestFirst } from '@friends/core/tasks/arranging';
import { Task } from '@friends/core/tasks/rows';
import { isOpen, todosIn } from '@friends/core/tasks/views';
import type { CardType } from '../cards/CardType';
import { TOOLS } from '../groups/emblems';
import { cardOf, TaskCard } from './TaskCard';

export const taskCard: CardType = {
  kind: Task,
  tool: 'tasks',
  icon: TOOLS.tasks.icon,
  words: {
    name: 'Task',
    create: 'New task',
    fromMessage: 'Make a task',
    gone: 'This task was finished or deleted',
  },
  Card: TaskCard,
  choices: (reader, group, dates) =>
    soonestFirst(todosIn(reader, group.id, dates, isOpen), dates.zone).map(({ title, task }) => ({
      label: title,
      card: cardOf(task.id),
    })),
  openForm: (go, origin) => go.to('NewTask', origin),
};
