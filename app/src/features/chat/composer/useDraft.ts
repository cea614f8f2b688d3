import { editMessage, saysSomething } from '@friends/core/chat/commands';
import { EVERYONE, mentionsIn } from '@friends/core/chat/mentions';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { type Mention, Message } from '@friends/core/chat/rows';
import { threadOf } from '@friends/core/chat/views';
import { activeMembers } from '@friends/core/groups/rows';
import { isPairHome } from '@friends/core/homes';
import { MAX_MEMBERS } from '@friends/core/limits';
import type { NewAttachment } from '@friends/core/sync/files';
import { useState } from 'react';
import { useSession } from '../../../session/contexts';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { showToast } from '../../../ui/toast';
import { useCloseGuard } from '../../../ui/useCloseGuard';
import { refusedIn } from '../refused';
import { type Content, useSend } from '../useSend';
import { changeDraft, type Draft, draftOf, type Edit, type Writing } from './drafts';

interface DraftControls {
  draft: Draft;
  /** What the field shows: the edit if there is one. */
  writing: Writing;
  write: (writing: Writing) => void;
  /** Gives up the edit, or else the reply. */
  cancel: () => void;
  /** Returns whether it was taken. If not, it stays. */
  submit: (attachments: NewAttachment[]) => boolean;
  saveEdit: () => void;
  /** As the reply, if one was begun. Typed text stays for later. */
  sendVoiceNote: (note: NewAttachment) => boolean;
}

export function useDraft(chat: ChatRef): DraftControls {
  const session = useSession();
  const run = useRun();
  const send = useSend(chat);
  const draft = useLive((live) => draftOf(live, chat), [chat]);
  const { edit, replyTo } = draft;
  const writing = edit ?? draft;
  const [isOnDisk, setIsOnDisk] = useState(true);
  const change = (changes: Partial<Draft>): void =>
    void changeDraft(session, chat, changes).then(setIsOnDisk);
  useCloseGuard(!isOnDisk && writing.text !== '');

  /** A name typed in full is a mention too. */
  function wordsOf({ text, mentions: picked = [] }: Writing): Pick<Content, 'text' | 'mentions'> {
    const others = activeMembers(session.view, chat.groupId)
      .map(({ data: { personId, name } }): Mention => ({ personId, name }))
      .filter(({ personId }) => personId !== session.personId);
    const typed = others.filter(({ name }) => !picked.some((each) => each.name === name));
    const everyone = isPairHome(chat.groupId)
      ? []
      : others.map(({ personId }) => ({ personId, name: EVERYONE }));
    const mentions = mentionsIn(text, [...everyone, ...picked, ...typed]).slice(0, MAX_MEMBERS);
    return { text, mentions: mentions.length > 0 ? mentions : undefined };
  }

  function save({ of, notSentId, ...edited }: Edit): boolean {
    const words = wordsOf(edited);
    if (!notSentId) {
      const before = session.view.get(Message, threadOf(chat).space, of.id)?.data;
      if (before?.text === words.text.trim()) return true;
      if (saysSomething({ ...before, ...words }))
        return run(editMessage, { groupId: chat.groupId, messageId: of.id, ...words });
      showToast('A message can’t be empty. To remove it, delete it from its options.');
      return false;
    }
    const refused = refusedIn(session, chat).find(({ notSent }) => notSent.id === notSentId);
    if (!send({ ...refused?.input, ...words })) return false;
    session.discard(notSentId);
    return true;
  }

  function clearIf(isTaken: boolean, cleared: Partial<Draft>): boolean {
    if (isTaken) change(cleared);
    return isTaken;
  }

  return {
    draft,
    writing,
    write(next) {
      change(edit ? { edit: { ...edit, ...next } } : next);
      if (!edit && next.text) session.sayTyping(threadOf(chat));
    },
    cancel: () => change(edit ? { edit: undefined } : { replyTo: undefined }),
    submit(files) {
      const attachments = files.length > 0 ? files : undefined;
      const isSent = send({ ...wordsOf(draft), attachments, replyToId: replyTo?.id });
      return clearIf(isSent, { text: '', mentions: undefined, replyTo: undefined });
    },
    saveEdit: () => edit && clearIf(save(edit), { edit: undefined }),
    sendVoiceNote: (note) =>
      clearIf(send({ text: '', attachments: [note], replyToId: replyTo?.id }), { replyTo: undefined }),
  };
}
