import { type Alert, ALERT_KINDS, alertKinds, BUTTON_SETS } from '@friends/core/notifications/alert';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { addTo, bodyOf, isShownIn, type ShownAlert } from './shownAlert';

// Showing reads what is shown first, so two alerts at once would lose a line.
const inTurn = pLimit(1);

/** A push holds only `alert`. On Android a background task gets the data as text. */
export function contentOf(content: { data?: unknown; dataString?: string }): Partial<ShownAlert> {
  return content.data ?? JSON.parse(content.dataString ?? '{}');
}

/** Android asks for permission only once there is a channel. */
export async function prepareTray(): Promise<void> {
  for (const kind of Platform.OS === 'android' ? alertKinds : []) {
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    const importance = kind === 'messages' || kind === 'mentions' ? HIGH : DEFAULT;
    await Notifications.setNotificationChannelAsync(kind, { name: ALERT_KINDS[kind], importance });
  }
  for (const [set, buttons] of Object.entries(BUTTON_SETS)) {
    await Notifications.setNotificationCategoryAsync(
      set,
      buttons.map(({ name, label, placeholder }) => ({
        identifier: name,
        buttonTitle: label,
        ...(placeholder && { textInput: { submitButtonTitle: 'Send', placeholder } }),
        // An iPhone may not start a closed app for a button that stays in the background.
        options: { opensAppToForeground: Platform.OS === 'ios' },
      })),
    );
  }
}

export function show(alert: Alert): Promise<void> {
  return inTurn(async () => {
    const presented = await Notifications.getPresentedNotificationsAsync();
    const sameTag = presented.find(({ request }) => request.identifier === alert.tag);
    const before = sameTag && (contentOf(sameTag.request.content) as ShownAlert);
    if (isShownIn(before, alert)) return;
    const shown = addTo(before, alert);
    const { title, buttons } = shown.alert;
    await Notifications.scheduleNotificationAsync({
      identifier: alert.tag,
      content: {
        title,
        body: bodyOf(shown),
        data: { ...shown },
        ...(buttons && { categoryIdentifier: buttons.set }),
      },
      trigger: Platform.OS === 'android' ? { channelId: alert.kind } : null,
    });
  });
}

export function clear(tag?: string): Promise<void> {
  return inTurn(async () => {
    if (!tag) return Notifications.dismissAllNotificationsAsync();
    for (const { request } of await Notifications.getPresentedNotificationsAsync())
      if (contentOf(request.content).alert?.tag === tag)
        await Notifications.dismissNotificationAsync(request.identifier);
  }).catch(() => undefined);
}
