import { activityThread } from '@friends/core/activity/views';
import { albumThread } from '@friends/core/albums/views';
import { Chat, type MessageRow } from '@friends/core/chat/rows';
import { messagesOf, threadOf } from '@friends/core/chat/views';
import { Event } from '@friends/core/events/rows';
import { Expense, ExpenseChange } from '@friends/core/expenses/rows';
import { Group } from '@friends/core/groups/rows';
import type { Model } from '@friends/core/sync/model';
import { type Row, rowKey, type Thread } from '@friends/core/sync/row';
import { homeOf } from '@friends/core/sync/space';
import { historyThread } from '@friends/core/tasks/views';
import { Stop, Trip } from '@friends/core/trips/rows';
import type { Device } from './Device';
import { until } from './until';

export function loadWhole({ session }: Device, thread: Thread): Promise<void> {
  return until(async () => {
    await session.loadOlder(thread);
    return session.history(thread) === 'complete';
  });
}

/** Pages back to the start of a chat. */
export async function wholeChat(device: Device, groupId: string, chatId = groupId): Promise<MessageRow[]> {
  await loadWhole(device, threadOf({ groupId, chatId }));
  return messagesOf(device.view, { groupId, chatId });
}

/** The texts on show in a group's first chat, notices aside. */
export function textsIn(device: Device, groupId: string): string[] {
  return messagesOf(device.view, { groupId, chatId: groupId }).flatMap(({ data }) =>
    data.notice ? [] : data.text,
  );
}

/** Every row that a device can show, for comparing one device with another. */
export async function contentsOf(device: Device, model: Model): Promise<Record<string, Row<object>>> {
  for (const chat of device.view.all(Chat)) await wholeChat(device, homeOf(chat.space), chat.id);
  for (const { id, space } of [...device.view.all(Group), ...device.view.all(Event)])
    await loadWhole(device, albumThread({ groupId: homeOf(space), albumId: id }));
  for (const { space, id } of device.view.all(Trip))
    await loadWhole(device, { space, kind: Stop.name, parent: id });
  for (const { space, id } of device.view.all(Expense))
    await loadWhole(device, { space, kind: ExpenseChange.name, parent: id });
  for (const group of device.view.all(Group)) await loadWhole(device, activityThread(group.id));
  for (const group of device.view.all(Group)) await loadWhole(device, historyThread(group.id));
  const rows = [...model.kinds.values()].flatMap((kind) => device.view.all(kind));
  return Object.fromEntries(rows.map((row) => [rowKey(row), row]));
}
