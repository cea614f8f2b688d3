import type { Teller } from '../activity/story';
import { expensesPath } from '../paths';

export const wordEntries = (count: number): string =>
  `${count.toLocaleString('en')} ${count === 1 ? 'entry' : 'entries'}`;

const deed =
  (word: (entries: string) => string): Teller =>
  ({ actor, count, groupId }) => ({
    sentence: `${actor} ${word(wordEntries(count))}`,
    path: expensesPath(groupId),
    tool: 'expenses',
  });

export const importTellers = {
  expensesImported: deed((entries) => `imported ${entries} into Expenses`),
  importUndone: deed((entries) => `undid an import of ${entries}`),
};
