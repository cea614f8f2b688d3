import { z } from 'zod';
import { PersonId } from '../ids';
import { defineKind, type RowOf } from '../sync/row';
import { optionalText, requiredText } from '../text';

export const MAX_MESSAGE_LENGTH = 4000;
export const MessageText = requiredText(MAX_MESSAGE_LENGTH, 'Write a message.');

export const NoticeType = z.enum(['joined', 'left', 'removed', 'groupDeleted', 'groupRestored']);
export type NoticeType = z.infer<typeof NoticeType>;

/** In the main space, so that a newcomer sees it. A group's first chat has the group's id and no name. */
export const Chat = defineKind({
  name: 'chat',
  schema: z.object({ name: requiredText(60, 'Give the chat a name.').nullable() }),
});

/** In the chat space, under its chat. Its `sort` is its number in that chat. */
export const Message = defineKind({
  name: 'message',
  schema: z.object({
    authorId: PersonId,
    at: z.int(),
    /** Empty for a notice and once deleted. */
    text: optionalText(MAX_MESSAGE_LENGTH),
    /** Something that happened to `personId` at the author's hand, shown between the messages. */
    notice: z.object({ type: NoticeType, personId: PersonId }).optional(),
    edited: z.boolean().optional(),
    deleted: z.boolean().optional(),
  }),
  paged: true,
  sealed: true,
});
export type MessageRow = RowOf<typeof Message>;

/** The number of the last message that a person has read. In the main space, under its chat. */
export const ReadMarker = defineKind({
  name: 'readMarker',
  schema: z.object({ personId: PersonId, upTo: z.int() }),
});
