import type { MessageRow } from '@friends/core/chat/rows';
import { createContext, type ReactNode, useMemo } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useDevice, useProvided, useSession } from '../../../session/contexts';
import { useDialog } from '../../../ui/dialogs';
import { useCardMakers } from '../../cards/useCardActions';
import { type OpenPerson, useOpenPerson } from '../../friends/useOpenPerson';
import { changeDraft, draftOf } from '../composer/drafts';
import { useReading } from '../reading/Reading';
import { useMayWrite } from '../useChats';
import { MessageMenu } from './MessageMenu';

interface MessageActions {
  mayWrite: boolean;
  openPerson: OpenPerson;
  showMenu: (message: MessageRow) => void;
  reply: (message: MessageRow) => void;
  edit: (message: MessageRow, notSentId?: string) => void;
}

const ActionsContext = createContext<MessageActions | null>(null);

export const useMessageActions = (): MessageActions => useProvided(ActionsContext);

/** Made once for a whole chat, so that a message on screen costs next to nothing until it is acted on. */
export function MessageActionsProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const device = useDevice();
  const go = useGo();
  const show = useDialog();
  const { chat } = useReading();
  const cardMakers = useCardMakers(chat);
  const mayWrite = useMayWrite(chat.groupId);
  const openPerson = useOpenPerson();

  const actions = useMemo((): MessageActions => {
    /** The composer holds one edit at a time. */
    function endEdit(then: () => void): void {
      if (!draftOf(session, chat).edit) return then();
      show({
        type: 'confirm',
        title: 'Discard your edit?',
        body: 'The message you were editing stays as it was.',
        action: { label: 'Discard', onPress: then },
      });
    }

    function reply({ id, sort }: MessageRow): void {
      endEdit(() => void changeDraft(session, chat, { replyTo: { id, sort }, edit: undefined }));
    }

    function edit({ id, sort, data: { text, mentions, poll } }: MessageRow, notSentId?: string): void {
      if (poll) return go.to('NewPoll', { ...chat, notSentId });
      endEdit(
        () => void changeDraft(session, chat, { edit: { of: { id, sort }, notSentId, text, mentions } }),
      );
    }

    function showMenu(message: MessageRow): void {
      device.tapFeedback?.();
      show({
        type: 'custom',
        title: 'Message options',
        render: (close) => <MessageMenu of={message} {...{ reply, edit, cardMakers, openPerson, close }} />,
      });
    }

    return { mayWrite, openPerson, showMenu, reply, edit };
  }, [cardMakers, chat, device, go, mayWrite, openPerson, session, show]);

  return <ActionsContext value={actions}>{children}</ActionsContext>;
}
