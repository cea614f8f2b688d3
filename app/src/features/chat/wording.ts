import type { Session } from '@friends/client/types';
import type { MessageRow, NoticeType } from '@friends/core/chat/rows';
import { personIn } from '@friends/core/groups/views';
import type { PersonId } from '@friends/core/ids';
import { homeOf } from '@friends/core/sync/space';

export const DELETED_TEXT = 'Message deleted';

const NOTICES: Record<NoticeType, (author: string, subject: string) => string> = {
  joined: (_, subject) => `${subject} joined`,
  left: (_, subject) => `${subject} left`,
  removed: (author, subject) => `${author} removed ${subject}`,
  groupDeleted: (author) => `${author} deleted the group`,
  groupRestored: (author) => `${author} restored the group`,
};

/** A notice or a message as one sentence, such as "Bo joined" or "Bo: Hello". */
export function wordMessage({ view, personId }: Session, { space, data }: MessageRow): string {
  const nameOf = (id: PersonId): string => (id === personId ? 'You' : personIn(view, homeOf(space), id).name);
  if (data.notice) return NOTICES[data.notice.type](nameOf(data.authorId), nameOf(data.notice.personId));
  return `${nameOf(data.authorId)}: ${data.deleted ? DELETED_TEXT : data.text}`;
}
