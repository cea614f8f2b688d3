import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentProps, type ReactElement, type ReactNode, useMemo } from 'react';
import { ChatScreen } from '../features/chat/ChatScreen';
import { EditEventScreen } from '../features/events/EditEventScreen';
import { EventScreen } from '../features/events/EventScreen';
import { NewEventScreen } from '../features/events/NewEventScreen';
import { GroupScreen } from '../features/groups/GroupScreen';
import { NewGroupScreen } from '../features/groups/NewGroupScreen';
import { GroupSettingsScreen } from '../features/groups/settings/GroupSettingsScreen';
import { InviteScreen } from '../features/invites/InviteScreen';
import { JoinScreen } from '../features/invites/JoinScreen';
import { NotSentScreen } from '../features/sync/NotSentScreen';
import { SettingsScreen } from '../features/you/SettingsScreen';
import { useDevice } from '../session/contexts';
import { DatesProvider } from '../session/useDates';
import { DialogHost } from '../ui/dialogs';
import { useTheme } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { useReducedMotion } from '../ui/useReducedMotion';
import { addresses } from './linking';
import { NotFoundScreen } from './Missing';
import { restWhileCovered } from './restWhileCovered';
import type { Routes } from './routes';
import { Shell } from './Shell';
import { TabScreens } from './TabScreens';

const Stack = createNativeStackNavigator<Routes>();

const shell = ({ state, children }: ComponentProps<typeof Shell>): ReactElement => (
  <Shell state={state}>{children}</Shell>
);

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [options?.title, 'Friend Group Social'].filter(Boolean).join(' · '),
};

/** Everything behind sign-in. */
export function Navigation({ openingLink }: { openingLink: string | null }): ReactNode {
  const { linkPrefixes } = useDevice();
  const { colors, scheme } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const linking = useMemo(
    () => ({ ...addresses, prefixes: linkPrefixes, getInitialURL: () => openingLink }),
    [linkPrefixes, openingLink],
  );
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, scheme],
  );

  return (
    <DatesProvider>
      <ToastHost>
        <DialogHost>
          <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
            <Stack.Navigator
              layout={shell}
              screenLayout={restWhileCovered}
              screenOptions={{ headerShown: false, animation }}
            >
              <Stack.Screen name="Tabs" component={TabScreens} />
              <Stack.Screen name="NewGroup" component={NewGroupScreen} options={{ title: 'New group' }} />
              <Stack.Screen name="Group" component={GroupScreen} options={{ title: 'Group' }} />
              <Stack.Screen
                name="GroupSettings"
                component={GroupSettingsScreen}
                options={{ title: 'Group settings' }}
              />
              <Stack.Screen name="Invite" component={InviteScreen} options={{ title: 'Invite people' }} />
              <Stack.Screen name="Join" component={JoinScreen} options={{ title: 'Join a group' }} />
              <Stack.Screen name="Chat" component={ChatScreen} options={{ title: 'Chat' }} />
              <Stack.Screen name="NewEvent" component={NewEventScreen} options={{ title: 'New event' }} />
              <Stack.Screen name="EditEvent" component={EditEventScreen} options={{ title: 'Edit event' }} />
              <Stack.Screen name="Event" component={EventScreen} options={{ title: 'Event' }} />
              <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: 'Settings' }} />
              <Stack.Screen name="NotSent" component={NotSentScreen} options={{ title: 'Not sent' }} />
              <Stack.Screen name="NotFound" component={NotFoundScreen} options={{ title: 'Not found' }} />
            </Stack.Navigator>
          </NavigationContainer>
        </DialogHost>
      </ToastHost>
    </DatesProvider>
  );
}
