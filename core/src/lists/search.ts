import type { GroupRow } from '../groups/rows';
import { listPath } from '../paths';
import { wordItem } from '../quantities/words';
import type { Findable, Looking } from '../search/findable';
import { PERSONAL } from '../words';
import { isOpen, itemsOn, type ListRow } from './rows';
import { currentLists, listTitle, stillWanted } from './views';

interface Found {
  list: ListRow;
  title: string;
  whose: string;
  path: string;
  group: GroupRow | undefined;
}

function listsFor({ reader, groups, friends, me, now }: Looking): Found[] {
  const isWithinGroup = friends === undefined;
  return [...groups, ...(isWithinGroup ? [] : [undefined])].flatMap((group) =>
    currentLists(reader, group?.id ?? me, now).map((list) => ({
      list,
      title: listTitle(reader, list),
      whose: group?.data.name ?? PERSONAL,
      path: listPath(group?.id ?? me, list.id),
      group,
    })),
  );
}

export const findableLists: Findable = {
  heading: 'Lists',
  tool: 'lists',
  list(looking) {
    const lists = listsFor(looking);
    const items = lists.flatMap(({ list, title, whose, path, group }) =>
      itemsOn(looking.reader, list).map(({ id, data }) => ({
        key: `${path}/${id}`,
        title: wordItem(stillWanted(data)),
        otherTexts: [data.note],
        note: `${isOpen(data, looking.now) ? 'On' : 'Ticked on'} ${title} · ${whose}`,
        path,
        group,
      })),
    );
    return [
      ...lists.map(({ title, whose, path, group }) => ({ key: path, title, note: whose, path, group })),
      ...items,
    ];
  },
};
