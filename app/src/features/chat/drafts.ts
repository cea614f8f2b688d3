import type { Session } from '@friends/client/types';

const drafts = new WeakMap<Session, Map<string, string>>();

/** Half-written messages by chat id, kept while the app is open so that leaving a chat loses nothing. */
export function draftsOf(session: Session): Map<string, string> {
  const own = drafts.get(session) ?? new Map<string, string>();
  drafts.set(session, own);
  return own;
}
