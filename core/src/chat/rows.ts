import { z } from 'zod';
import { PersonId, Uuid } from '../ids';
import { PersonName } from '../people/rows';
import { Attachment } from '../sync/files';
import { defineKind, type RowOf } from '../sync/row';
import { Name } from '../sync/wire';
import { Emoji, optionalText, requiredText } from '../text';

export const MAX_MESSAGE_LENGTH = 4000;
export const MessageText = optionalText(MAX_MESSAGE_LENGTH);

export const ChatName = requiredText(60, 'Give the chat a name.');

export const NoticeType = z.enum(['joined', 'left', 'removed', 'groupDeleted', 'groupRestored']);
export type NoticeType = z.infer<typeof NoticeType>;

/** The message's text holds `@name`, as the person was called when it was written. */
export const Mention = z.object({ personId: PersonId, name: PersonName });
export type Mention = z.infer<typeof Mention>;

/** A row of a group's main space, shown live in a chat to those who can read it. */
export const CardRef = z.object({
  kind: Name,
  id: Name,
  /** Narrows it, as to one occurrence. */
  part: Name.optional(),
  /** The chat's own group unless given. */
  groupId: Uuid.optional(),
});
export type CardRef = z.infer<typeof CardRef>;

export const MAX_POLL_OPTIONS = 12;
export const PollOption = requiredText(100, 'Write an option.');

/** Its question is the message's text. */
export const NewPoll = z.object({
  options: z
    .array(PollOption)
    .min(2, 'Give at least two options.')
    .max(MAX_POLL_OPTIONS)
    .refine(
      (options) => new Set(options.map((option) => option.toLowerCase())).size === options.length,
      'Two options are the same.',
    ),
  allowsMany: z.boolean(),
});

export const Poll = NewPoll.extend({
  isClosed: z.boolean(),
  /** `choices` are places in `options`. */
  votes: z.array(z.object({ personId: PersonId, choices: z.array(z.int()) })),
});
export type Poll = z.infer<typeof Poll>;

/** The number of the last message that a person has read. In the main space, under its chat. */
export const ReadMarker = defineKind({
  name: 'readMarker',
  schema: z.object({ personId: PersonId, upTo: z.int() }),
});

/** In the main space, so that a newcomer sees it. A group's first chat has the group's id and no name. */
export const Chat = defineKind({
  name: 'chat',
  schema: z.object({
    name: ChatName.nullable(),
    createdBy: PersonId.optional(),
    createdAt: z.int().optional(),
  }),
  children: [ReadMarker],
});
export type ChatRow = RowOf<typeof Chat>;

/**
 * In the chat space, under its chat. Its `sort` is its number in that chat. Reactions and votes are part
 * of it, so they are sealed, paged and hidden along with it.
 */
export const Message = defineKind({
  name: 'message',
  schema: z.object({
    authorId: PersonId,
    at: z.int(),
    /** Empty for a notice, once deleted, and where an attachment or card speaks for itself. */
    text: MessageText,
    /** Something that happened to `personId` at the author's hand, shown between the messages. */
    notice: z.object({ type: NoticeType, personId: PersonId }).optional(),
    attachments: z.array(Attachment).optional(),
    /** A place in the same chat, never a copy: the reader may not be allowed to see what is there. */
    replyTo: z.object({ id: Uuid, sort: z.int() }).optional(),
    mentions: z.array(Mention).optional(),
    poll: Poll.optional(),
    card: CardRef.optional(),
    /** The text is one emoji, and this many of it fly across the screen. */
    burst: z.int().optional(),
    /** At most one for each person, oldest first. */
    reactions: z.array(z.object({ personId: PersonId, emoji: Emoji })).optional(),
    forwarded: z.boolean().optional(),
    edited: z.boolean().optional(),
    deleted: z.boolean().optional(),
    /** The admin who deleted someone else's message. */
    deletedBy: PersonId.optional(),
  }),
  paged: true,
  sealed: true,
  files: ['attachments'],
});
export type MessageRow = RowOf<typeof Message>;

/** In the chat space, under its chat, with its message's id. Seen by those who see the message. */
export const Pin = defineKind({
  name: 'pin',
  schema: z.object({ messageSort: z.int(), by: PersonId, at: z.int() }),
});
export type PinRow = RowOf<typeof Pin>;

/** In the person's own home, so that nobody else can tell. `until` is null for always. */
export const Mute = defineKind({ name: 'mute', schema: z.object({ until: z.int().nullable() }) });
