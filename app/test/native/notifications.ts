// The native halves of expo-notifications and expo-task-manager, with the shapes that their sources send.

import { jest } from '@jest/globals';

// jest-expo plays Expo Go, which has no push.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

export const moduleWith = (members = {}) =>
  Object.assign(new expo.NativeModule(), { __expo_module_name__: 'StandIn' }, members);
const isAndroid = () => require('react-native').Platform.OS === 'android';

const untouched = () => ({
  tray: new Map(),
  channels: new Set(),
  categories: new Map(),
  permission: { granted: false, canAskAgain: true },
  timesAsked: 0,
  deviceToken: 'first',
  task: undefined,
  lastResponse: null,
});

export const system = untouched();

const finishers = [];
const tasks = moduleWith({
  EVENT_NAME: 'task',
  notifyTaskFinishedAsync: async (_name, { eventId }) => finishers[eventId](),
});
const emitter = moduleWith({
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => (system.lastResponse = null),
});
const tokens = moduleWith({
  async getDevicePushTokenAsync() {
    changeToken(system.deviceToken);
    return system.deviceToken;
  },
  async unregisterForNotificationsAsync() {},
});

export const runTask = (data, taskName = system.task) =>
  new Promise((finish) =>
    tasks.emit('task', {
      data,
      executionInfo: { taskName, eventId: finishers.push(finish) - 1 },
    }),
  );

export function changeToken(devicePushToken) {
  system.deviceToken = devicePushToken;
  tokens.emit('onDevicePushToken', { devicePushToken });
}

export function forgetListeners() {
  emitter.removeAllListeners('onDidReceiveNotificationResponse');
  tokens.removeAllListeners('onDevicePushToken');
}

export const resetSystem = () => void Object.assign(system, untouched());

export async function receivePush(alert) {
  if (isAndroid()) return runTask({ notification: null, data: { dataString: JSON.stringify({ alert }) } });
  const { id: identifier, title, body, buttons } = alert;
  const content = { title, body, data: { alert }, categoryIdentifier: buttons?.set };
  system.tray.set(identifier, { request: { identifier, content } });
}

/** A tap, or with a text the Reply button. Android tells both the task and the listeners of that. */
export async function respond(notification, userText) {
  const actionIdentifier = userText ? 'reply' : 'expo.modules.notifications.actions.DEFAULT';
  const response = (system.lastResponse = { notification, actionIdentifier, userText });
  emitter.emit('onDidReceiveNotificationResponse', response);
  if (isAndroid() && userText) await runTask(response);
}

export const notificationModules = {
  ExpoApplication: { applicationId: 'app.friendgroup.social' },
  ExpoTaskManager: tasks,
  ExpoNotificationsEmitter: emitter,
  ExpoPushTokenManager: tokens,
  ExpoNotificationsHandlerModule: moduleWith(),
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoBackgroundNotificationTasksModule: { registerTaskAsync: async (name) => (system.task = name) },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async (id) => system.channels.add(id) },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, actions) => system.categories.set(id, actions),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => system.permission,
    async requestPermissionsAsync() {
      system.timesAsked++;
      return (system.permission = { granted: true, canAskAgain: true });
    },
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => [...system.tray.values()],
    dismissNotificationAsync: async (identifier) => system.tray.delete(identifier),
    dismissAllNotificationsAsync: async () => system.tray.clear(),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, { data, ...rest }, trigger) {
      if (isAndroid() && !system.channels.has(trigger.channelId)) throw new Error('There is no such channel');
      const content = isAndroid() ? { ...rest, dataString: JSON.stringify(data) } : { ...rest, data };
      system.tray.set(identifier, { request: { identifier, content } });
    },
  },
  NotificationsServerRegistrationModule: {
    getInstallationIdAsync: async () => 'installation',
    getRegistrationInfoAsync: async () => null,
    setRegistrationInfoAsync: async () => {},
  },
};
