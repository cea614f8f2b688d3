import type { Feature } from '../sync/model';
import { createChat, deleteChat, renameChat } from './chatCommands';
import { deleteMessage, editMessage, markRead, react, removeAttachment, sendMessage } from './commands';
import { muteChat } from './mutes';
import { pinMessage } from './pins';
import { closePoll, vote } from './polls';
import { Chat, Message, Mute, Pin, ReadMarker } from './rows';

export const chat: Feature = {
  kinds: [Chat, Message, ReadMarker, Pin, Mute],
  commands: [
    createChat,
    renameChat,
    deleteChat,
    muteChat,
    sendMessage,
    editMessage,
    deleteMessage,
    removeAttachment,
    react,
    vote,
    closePoll,
    pinMessage,
    markRead,
  ],
};
