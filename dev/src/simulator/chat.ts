import { randomUUID } from 'node:crypto';
import { deleteMessage, editMessage, markRead, sendMessage } from '@friends/core/chat/commands';
import { messagesOf, threadOf } from '@friends/core/chat/views';
import type { Move, Turn } from './Move';

function send({ device, groupId, random }: Turn): void {
  // Now and then enough to fill more than a page.
  for (let left = random.chance(0.05) ? 60 : 1; left > 0; left--)
    device.session.run(sendMessage, {
      groupId,
      chatId: groupId,
      messageId: randomUUID(),
      text: `Hi ${random.below(999)}`,
    });
}

function changeOwn({ device, groupId, random }: Turn): void {
  const own = messagesOf(device.view, { groupId, chatId: groupId }).filter(
    ({ data }) => data.authorId === device.personId,
  );
  const messageId = random.pick(own)?.id ?? randomUUID();
  if (random.chance(0.3)) device.session.run(deleteMessage, { groupId, messageId });
  else device.session.run(editMessage, { groupId, messageId, text: `Edited ${random.below(999)}` });
}

export const chatMoves: Move[] = [
  [25, send],
  [8, changeOwn],
  [
    4,
    ({ device, groupId, random }) =>
      device.session.run(markRead, { groupId, chatId: groupId, upTo: 1 + random.below(200) }),
  ],
  [6, ({ device, groupId }) => void device.session.loadOlder(threadOf({ groupId, chatId: groupId }))],
];
