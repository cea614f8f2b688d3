import { chatPath } from '../paths';
import type { Findable } from '../search/findable';
import { contextOf } from './place';
import { chatSummaries, isListed } from './views';

export const findableChats: Findable = {
  heading: 'Chats',
  tool: 'chat',
  list: ({ reader, groups, pairs = [], me }) =>
    chatSummaries(reader, [...groups, ...pairs], me)
      .filter(isListed)
      .map((chat) => ({
        key: `${chat.groupId}/${chat.chatId}`,
        title: chat.title,
        note: contextOf(chat),
        path: chatPath(chat.groupId, chat.chatId),
        group: chat.group,
        person: chat.other,
      })),
};
