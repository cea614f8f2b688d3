import { wordMoney } from '../money/words';
import { expensePath } from '../paths';
import type { Findable } from '../search/findable';
import { wordDate } from '../time/words';
import { entriesOf } from './ledger';

export const findableExpenses: Findable = {
  heading: 'Expenses',
  tool: 'expenses',
  list: ({ reader, groups }) =>
    groups.flatMap((group) =>
      entriesOf(reader, group.id)
        .filter(({ data }) => !data.isPayment)
        .map(({ id, data }) => ({
          key: `${group.id}/${id}`,
          title: data.description,
          otherTexts: data.note ? [data.note] : [],
          note: `${wordMoney(data.cost)} · ${wordDate(data.date)} ${data.date.slice(0, 4)} · ${group.data.name}`,
          path: expensePath(group.id, id),
          group,
        })),
    ),
};
