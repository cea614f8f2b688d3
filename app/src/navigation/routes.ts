import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { InGroup } from '@friends/core/groups/access';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const TAB_NAMES = ['Home', 'Chats', 'Todo', 'Nearby', 'You'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabRoutes = Record<TabName, undefined>;

/** One stack with the tabs at its bottom. A new screen goes here, in `linking` and in `Navigation`. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewGroup: undefined;
  Group: InGroup & { tab?: string };
  GroupSettings: InGroup;
  Invite: InGroup;
  Join: { token: string };
  Chat: ChatRef;
  NewEvent: InGroup;
  EditEvent: InGroup & { eventId: string };
  Event: InGroup & { eventId: string; occurrence: string };
  Settings: undefined;
  NotSent: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
