import { z } from 'zod';
import type { PersonId } from '../ids';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { chatMembers, InChat } from './access';
import type { ChatRef } from './readMarkers';
import { Mute } from './rows';

const muteId = ({ groupId, chatId }: ChatRef): string => `${groupId}/${chatId}`;

/** Until an instant, or with null for always. 0 unmutes. */
export const muteChat = defineCommand({
  name: 'muteChat',
  input: InChat.extend({ until: z.int().nonnegative().nullable() }),
  homes: ({ groupId }, actor) => [groupId, actor],
  allow: chatMembers,
  run: (input, tx) => tx.put(Mute, mainSpace(tx.actor), { id: muteId(input), data: { until: input.until } }),
});

/** Infinity for always, and 0 if it was never muted. */
export function mutedUntil(reader: Reader, chat: ChatRef, personId: PersonId): number {
  const mute = reader.get(Mute, mainSpace(personId), muteId(chat));
  return mute ? (mute.data.until ?? Infinity) : 0;
}

export const isMuted = (reader: Reader, chat: ChatRef, personId: PersonId, now: number): boolean =>
  now < mutedUntil(reader, chat, personId);
