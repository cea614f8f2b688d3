import { z } from 'zod';
import { chatOf } from '../chat/access';
import { sendMessage } from '../chat/commands';
import { Chat } from '../chat/rows';
import { Uuid } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { inGroupCalendar, OfEvent, OfOccurrence } from './access';
import { answerEvent } from './answers';
import { eventOf } from './rows';

export const QuickReply = z.enum(['onMyWay', 'runningLate', 'cantMakeIt']);
export type QuickReply = z.infer<typeof QuickReply>;

export const QUICK_REPLIES: Record<QuickReply, string> = {
  onMyWay: 'On my way',
  runningLate: 'Running late',
  cantMakeIt: 'Can’t make it',
};

/** Makes an event's chat, unless it has one. It has the event as its id and its parent, and no name of its own. */
export const startEventChat = defineCommand({
  name: 'startEventChat',
  input: OfEvent,
  ...inGroupCalendar,
  tool: 'chat',
  run({ groupId, eventId }, tx): Refusal | void {
    const event = eventOf(tx, groupId, eventId);
    if (!event) return 'not_found';
    if (!chatOf(tx, { groupId, chatId: eventId }))
      tx.create(Chat, event.space, { id: eventId, parent: eventId, data: { name: null, createdAt: tx.now } });
  },
});

export const sendQuickReply = defineCommand({
  name: 'sendQuickReply',
  input: OfOccurrence.extend({ messageId: Uuid, reply: QuickReply }),
  ...inGroupCalendar,
  tool: 'chat',
  run: ({ messageId, reply, ...input }, tx) =>
    startEventChat.run(input, tx) ??
    sendMessage.run(
      { groupId: input.groupId, chatId: input.eventId, messageId, text: QUICK_REPLIES[reply] },
      tx,
    ) ??
    (reply === 'cantMakeIt' ? answerEvent.run({ ...input, answer: 'no' }, tx) : undefined),
});
