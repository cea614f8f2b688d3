import { randomUUID } from 'node:crypto';
import { createChat, deleteChat, renameChat } from '@friends/core/chat/chatCommands';
import { deleteMessage, editMessage, markRead, react, sendMessage } from '@friends/core/chat/commands';
import { muteChat } from '@friends/core/chat/mutes';
import { pinMessage, pinsIn } from '@friends/core/chat/pins';
import { closePoll, vote } from '@friends/core/chat/polls';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { Chat, Message } from '@friends/core/chat/rows';
import { messagesOf, threadOf } from '@friends/core/chat/views';
import { mainSpace } from '@friends/core/sync/space';
import { promisedPhoto } from '../harness/circle';
import type { Move, Turn } from './Move';

function anyChat({ device, groupId, random }: Turn): ChatRef {
  const chat = random.chance(0.5) ? undefined : random.pick(device.view.list(Chat, mainSpace(groupId)));
  return { groupId, chatId: chat?.id ?? groupId };
}

const anyMessageId = ({ device, random }: Turn, chat: ChatRef): string =>
  random.pick(messagesOf(device.view, chat).filter(({ data }) => !data.notice))?.id ?? randomUUID();

function send(turn: Turn): void {
  const { device, random } = turn;
  const chat = anyChat(turn);
  // Now and then enough to fill more than a page.
  for (let left = random.chance(0.05) ? 60 : 1; left > 0; left--)
    device.session.run(sendMessage, {
      ...chat,
      messageId: randomUUID(),
      text: `Hi ${random.below(999)}`,
      replyToId: random.chance(0.2) ? anyMessageId(turn, chat) : undefined,
      attachments: random.chance(0.1) ? [promisedPhoto(device)] : undefined,
      poll: random.chance(0.3) ? { options: ['Yes', 'No'], allowsMany: random.chance(0.5) } : undefined,
    });
}

function changeMessage(turn: Turn): void {
  const { device, groupId, random } = turn;
  const { run } = device.session;
  const message = { groupId, messageId: anyMessageId(turn, anyChat(turn)) };
  random.pick([
    () => run(deleteMessage, message),
    () => run(editMessage, { ...message, text: `Edited ${random.below(999)}` }),
    () => run(react, { ...message, emoji: random.chance(0.8) ? '🎉' : null }),
    () => run(vote, { ...message, choices: [random.below(2)] }),
    () => run(closePoll, { ...message, isClosed: random.chance(0.5) }),
    () => run(pinMessage, { ...message, isPinned: random.chance(0.8) }),
  ])?.();
}

function changeChat(turn: Turn): void {
  const { device, random } = turn;
  const { run } = device.session;
  const chat = anyChat(turn);
  random.pick([
    () => run(renameChat, { ...chat, name: `Chat ${random.below(999)}` }),
    () => run(deleteChat, chat),
    () => run(muteChat, { ...chat, until: random.chance(0.5) ? null : 0 }),
  ])?.();
}

function lookFarBack(turn: Turn): void {
  const { session, view } = turn.device;
  session.excerpt(Message, threadOf(anyChat(turn)), 1 + turn.random.below(100));
  for (const pin of pinsIn(view, turn.groupId))
    session.find(Message, pin, { id: pin.id, sort: pin.data.messageSort });
}

export const chatMoves: Move[] = [
  [25, send],
  [14, changeMessage],
  [
    3,
    ({ device, groupId }) => device.session.run(createChat, { groupId, chatId: randomUUID(), name: 'Side' }),
  ],
  [4, changeChat],
  [4, (turn) => turn.device.session.run(markRead, { ...anyChat(turn), upTo: 1 + turn.random.below(200) })],
  [6, (turn) => void turn.device.session.loadOlder(threadOf(anyChat(turn)))],
  [3, lookFarBack],
];
