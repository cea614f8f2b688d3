import { Chat, type MessageRow } from '@friends/core/chat/rows';
import { messagesOf, threadOf } from '@friends/core/chat/views';
import type { Model } from '@friends/core/sync/model';
import { type Row, rowKey } from '@friends/core/sync/row';
import { homeOf } from '@friends/core/sync/space';
import type { Device } from './Device';
import { until } from './until';

/** Pages back to the start of a chat. */
export async function wholeChat(device: Device, groupId: string, chatId = groupId): Promise<MessageRow[]> {
  const thread = threadOf({ groupId, chatId });
  await until(async () => {
    await device.session.loadOlder(thread);
    return device.session.history(thread) === 'complete';
  });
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
  const rows = [...model.kinds.values()].flatMap((kind) => device.view.all(kind));
  return Object.fromEntries(rows.map((row) => [rowKey(row), row]));
}
