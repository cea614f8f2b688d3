import type { Session } from '@friends/client/types';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { Mention } from '@friends/core/chat/rows';
import type { Position } from '@friends/core/sync/row';

export interface Writing {
  text: string;
  /** Those picked from the suggestions, which tells two people of one name apart. */
  mentions?: Mention[];
}

/** New words for a message that was sent, or for one that was refused. */
export interface Edit extends Writing {
  of: Position;
  notSentId?: string;
}

/** All that the composer holds. It stays on this device, and outlasts a restart. */
export interface Draft extends Writing {
  replyTo?: Position;
  /** While there is one, the composer shows it, and the rest waits underneath. */
  edit?: Edit;
}

const nameOf = ({ groupId, chatId }: ChatRef): string => `draft/${groupId}/${chatId}`;

export function draftOf({ local }: Session, chat: ChatRef): Draft {
  const stored = local.get(nameOf(chat));
  return stored ? JSON.parse(stored) : { text: '' };
}

/** Resolves with whether the disk took it. */
export function changeDraft(session: Session, chat: ChatRef, change: Partial<Draft>): Promise<boolean> {
  const draft = { ...draftOf(session, chat), ...change };
  const isEmpty = !draft.text && !draft.replyTo && !draft.edit;
  return session.local.set(nameOf(chat), isEmpty ? undefined : JSON.stringify(draft));
}
