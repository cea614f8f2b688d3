import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { Screens } from '../../navigation/routes';
import { ChatScreen } from './ChatScreen';

/** `at` is the number of the message to show. */
export type ChatRoutes = { Chat: ChatRef & { at?: string } };

export const chatScreens: Screens<keyof ChatRoutes> = {
  Chat: { path: 'groups/:groupId/chats/:chatId', title: 'Chat', Screen: ChatScreen },
};
