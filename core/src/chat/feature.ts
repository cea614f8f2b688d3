import type { Feature } from '../sync/model';
import { deleteMessage, editMessage, markRead, sendMessage } from './commands';
import { Chat, Message, ReadMarker } from './rows';

export const chat: Feature = {
  kinds: [Chat, Message, ReadMarker],
  commands: [sendMessage, editMessage, deleteMessage, markRead],
};
