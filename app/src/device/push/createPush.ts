import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { clear, contentOf, prepareTray, show } from './phoneTray';
import { type ButtonPorts, pressButton } from './pressButton';
import type { PushListener, PushPermission, PushServices } from './services';

const TASK = 'alerts';

export function createPush(): PushServices | undefined {
  const projectId: unknown = Constants.expoConfig?.extra?.eas?.projectId;
  if (typeof projectId !== 'string') return undefined;
  let listener: PushListener | undefined;
  let tappedPath: string | undefined;
  let deviceToken: unknown;

  async function respond(
    ports: ButtonPorts,
    { notification, actionIdentifier, userText }: Notifications.NotificationResponse,
  ): Promise<void> {
    const { alert } = contentOf(notification.request.content);
    if (!alert) return;
    if (Platform.OS === 'ios' || actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) {
      tappedPath = alert.path;
      openTapped();
    }
    const [failure] = await Promise.all([
      pressButton(ports, { alert, button: actionIdentifier, text: userText }),
      clear(alert.tag),
    ]);
    Notifications.clearLastNotificationResponse();
    listener?.onQueued();
    if (failure) await show(failure);
  }

  function openTapped(): void {
    if (!listener || !tappedPath) return;
    listener.onOpen(tappedPath);
    tappedPath = undefined;
  }

  function receive(ports: ButtonPorts): void {
    defineTask<Notifications.NotificationTaskPayload>(TASK, async ({ data: payload }) => {
      if ('actionIdentifier' in payload) return respond(ports, payload);
      const { alert } = contentOf({ dataString: payload.data.dataString });
      if (alert) await show(alert);
    });

    // The server leaves out the open chat. What has no title is Android's bare data, which the task shows.
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const isShown = Boolean(request.content.title);
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });

    Notifications.addNotificationResponseReceivedListener((response) => void respond(ports, response));
    const startedBy = Notifications.getLastNotificationResponse();
    if (startedBy) void respond(ports, startedBy);

    // This also hears each time that the token is asked for.
    Notifications.addPushTokenListener(({ data }) => {
      const isRenewed = deviceToken !== undefined && data !== deviceToken;
      deviceToken = data;
      if (isRenewed) listener?.onRenewed();
    });
  }

  return {
    receive,
    permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
    async ask() {
      await prepareTray();
      return permissionOf(await Notifications.requestPermissionsAsync());
    },
    async subscribe() {
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await prepareTray();
      if (platform === 'android') await Notifications.registerTaskAsync(TASK);
      const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId });
      return { service: 'expo', platform, token };
    },
    unsubscribe: () => Notifications.unregisterForNotificationsAsync(),
    listen(given) {
      listener = given;
      queueMicrotask(openTapped);
      return () => (listener = undefined);
    },
    clear,
    openSettings: () => void Linking.openSettings(),
  };
}

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'blocked';
}
