import type { Screens } from '../../navigation/routes';
import { UploadsScreen } from './UploadsScreen';
import { MessageViewerScreen } from './viewer/MessageViewerScreen';

export type MediaRoutes = {
  MessageViewer: {
    groupId: string;
    chatId: string;
    messageId: string;
    at: number | string;
    place: number | string;
  };
  Uploads: undefined;
};

export const mediaScreens: Screens<keyof MediaRoutes> = {
  MessageViewer: {
    path: 'groups/:groupId/chats/:chatId/:at/:messageId/:place',
    title: 'Photo',
    Screen: MessageViewerScreen,
  },
  Uploads: { path: 'uploads', title: 'Uploads', Screen: UploadsScreen },
};
