import type { Teller } from '../activity/story';
import { chatPath } from '../paths';
import { chatOf } from './access';

const chatCreated: Teller = ({ reader, groupId, actor, subjectId: chatId }) => {
  const name = chatOf(reader, { groupId, chatId })?.data.name;
  if (!name) return undefined;
  return { sentence: `${actor} started the chat ${name}`, path: chatPath(groupId, chatId), tool: 'chat' };
};

export const chatTellers = { chatCreated };
