import { z } from 'zod';
import { chatFloorOf, memberOf } from '../groups/rows';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { chatSpace } from '../sync/space';
import { inChats, messageFor, OfMessage } from './access';
import { Pin, type PinRow } from './rows';
import { MAX_PINS } from '../limits';

export const pinMessage = defineCommand({
  name: 'pinMessage',
  input: OfMessage.extend({ isPinned: z.boolean() }),
  ...inChats,
  run(input, tx) {
    const message = messageFor(tx, input);
    const member = memberOf(tx, input.groupId, tx.actor);
    if (!message || !member || message.data.deleted) return 'not_found';
    const pins = tx.list(Pin, message.space, message.parent);
    const pin = pins.find(({ id }) => id === message.id);
    if (pin && !input.isPinned) tx.remove(Pin, pin);
    if (pin || !input.isPinned) return;
    // Pins from before the actor joined don't count, since they can't see them to unpin them.
    if (pins.filter(({ born }) => born > chatFloorOf(member)).length >= MAX_PINS) return 'too_many_pins';
    tx.put(Pin, message.space, {
      id: message.id,
      parent: message.parent,
      bornWith: message,
      data: { messageSort: message.sort, by: tx.actor, at: tx.now },
    });
  },
});

/** In one chat or in all of a group's, the latest pinned first. */
export function pinsIn(reader: Reader, groupId: string, chatId?: string): PinRow[] {
  return reader.list(Pin, chatSpace(groupId), chatId).sort((a, b) => b.seq - a.seq);
}
