import type { MessageRow } from '@friends/core/chat/rows';
import { messagesOf, threadOf } from '@friends/core/chat/views';
import type { Model } from '@friends/core/sync/model';
import { type Row, rowKey, type Thread } from '@friends/core/sync/row';
import type { Pool } from 'pg';
import type { Device } from './Device';
import { until } from './until';

function loadWhole({ session }: Device, thread: Thread): Promise<void> {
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
export async function contentsOf(
  device: Device,
  pool: Pool,
  model: Model,
): Promise<Record<string, Row<object>>> {
  const kinds = [...model.kinds.values()];
  // A device can't list the threads: a deleted stop, for one, lies in another space than its trip.
  const { rows: threads } = await pool.query<Thread>(
    'select distinct space, kind, parent from rows where kind = any($1)',
    [kinds.flatMap(({ name, paged }) => (paged ? name : []))],
  );
  for (const thread of threads) await loadWhole(device, thread);
  return Object.fromEntries(kinds.flatMap((kind) => device.view.all(kind)).map((row) => [rowKey(row), row]));
}
