import { randomUUID } from 'node:crypto';
import { createChat } from '@friends/core/chat/chatCommands';
import { react, sendMessage } from '@friends/core/chat/commands';
import { pinMessage } from '@friends/core/chat/pins';
import { vote } from '@friends/core/chat/polls';
import type { z } from 'zod';
import type { Device } from '../harness/Device';
import type { Circle } from './groups';

type Say = (
  author: Device,
  text: string,
  more?: Partial<z.input<typeof sendMessage.input>>,
) => Promise<{ groupId: string; messageId: string }>;

export function sayIn(groupId: string, chatId = groupId): Say {
  return async (author, text, more) => {
    const message = { groupId, messageId: randomUUID() };
    // A device can answer only what has reached it.
    await author.session.refresh();
    await author.act(sendMessage, { ...message, chatId, text, ...more });
    return message;
  };
}

export async function seedChat({ ana, bo, cleo, dev, eli, flat, oldFriends, lisbon }: Circle): Promise<void> {
  const [inLisbon, inFlat, inOldFriends] = [sayIn(lisbon), sayIn(flat), sayIn(oldFriends)];

  const place = await inLisbon(cleo, 'Found a place in Alfama with a roof terrace');
  await inLisbon(eli, 'How many stairs?');
  const stairs = await inLisbon(cleo, 'All of them');
  await inLisbon(ana, 'Book it, I’ll carry the bags', { replyToId: place.messageId });

  const films = { groupId: oldFriends, chatId: randomUUID() };
  await eli.act(createChat, { ...films, name: 'Film club' });
  const poll = await sayIn(films.groupId, films.chatId)(eli, 'What are we watching next?', {
    poll: { options: ['Tampopo', 'Paddington 2', 'Alien'], allowsMany: false },
  });

  await inFlat(ana, 'The boiler is making that noise again');
  const plumber = await inFlat(bo, 'Plumber comes Tuesday, 9:00');
  const whoIsIn = await inFlat(bo, 'Can someone be in?');
  await inFlat(dev, 'I’m working from home, so yes', { replyToId: whoIsIn.messageId });
  await inFlat(cleo, 'Hero. @Ana, are you coming bouldering? It’s in the calendar', {
    mentions: [{ personId: ana.personId, name: 'Ana' }],
  });

  await inOldFriends(bo, 'Tacos at mine tomorrow! 🌮');
  await inOldFriends(dev, 'Finally');
  await inOldFriends(bo, 'Who is passing a shop? We still need limes and coriander');
  await inOldFriends(ana, 'I’ll get the limes');
  const dessert = await inOldFriends(cleo, 'I’ll bring dessert');

  await Promise.all([bo, cleo, dev, eli].map((device) => device.session.refresh()));
  await bo.act(pinMessage, { ...plumber, isPinned: true });
  await eli.act(react, { ...stairs, emoji: '😂' });
  for (const fan of [bo, dev, eli]) await fan.act(react, { ...dessert, emoji: '🎉' });
  for (const voter of [bo, cleo]) await voter.act(vote, { ...poll, choices: [1] });
  await eli.act(vote, { ...poll, choices: [0] });
}
