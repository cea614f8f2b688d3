import { z } from 'zod';
import { Uuid } from '../ids';

export const MAX_QUERY_LENGTH = 200;

/** Everything of mine, one group, or one of its chats. */
export const SearchScope = z.object({ groupId: Uuid.optional(), chatId: Uuid.optional() });
export type SearchScope = z.infer<typeof SearchScope>;
