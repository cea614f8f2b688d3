import { chatPath } from '../paths';
import type { Findable } from '../search/findable';
import { chatSummaries } from './views';

export const findableChats: Findable = {
  heading: 'Chats',
  tool: 'chat',
  list: ({ reader, groups, me }) =>
    chatSummaries(reader, groups, me).map(({ group, chatId, title }) => ({
      key: `${group.id}/${chatId}`,
      title,
      note: chatId === group.id ? undefined : group.data.name,
      path: chatPath(group.id, chatId),
      group,
    })),
};
