import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { Screens } from '../../navigation/routes';
import { ChatScreen } from './ChatScreen';
import { NewPollScreen } from './polls/NewPollScreen';

export type ChatRoutes = {
  /** `at` is the number of the message to show. */
  Chat: ChatRef & { at?: string };
  /** `notSentId` is a refused poll to start from. */
  NewPoll: ChatRef & { notSentId?: string };
};

export const chatScreens: Screens<keyof ChatRoutes> = {
  Chat: { path: 'groups/:groupId/chats/:chatId', title: 'Chat', Screen: ChatScreen },
  NewPoll: { path: 'groups/:groupId/chats/:chatId/poll', title: 'New poll', Screen: NewPollScreen },
};
