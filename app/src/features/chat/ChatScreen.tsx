import type { ChatRef } from '@friends/core/chat/readMarkers';
import { threadOf } from '@friends/core/chat/views';
import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useDevice, useSession } from '../../session/contexts';
import { useLive, useSignal } from '../../session/useLive';
import { QuickReplies } from '../events/QuickReplies';
import { AlertOffer } from '../notifications/AlertOffer';
import { ChatHeader } from './ChatHeader';
import { ClosedChat } from './ClosedChat';
import { Composer } from './composer/Composer';
import { Bursts } from './emoji/Bursts';
import { MessageActionsProvider } from './messages/MessageActions';
import { PinBar } from './PinBar';
import { MessageList } from './reading/MessageList';
import { Presence } from './reading/Presence';
import { Reading, ReadingContext } from './reading/Reading';
import { openChatOf, useMayWrite } from './useChats';

const MessageNumber = z.coerce.number().pipe(z.int32().positive());

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactNode {
  const { groupId, chatId, at } = route.params;
  const chat = useMemo(() => ({ groupId, chatId }), [chatId, groupId]);
  const title = useLive((session) => openChatOf(session, chat)?.title, [chat]);
  const isOpening = useLive((session) => session.history(threadOf(chat)) === 'opening', [chat]);
  // So that the same link leads there again, and a reload doesn't.
  const forgetAt = useCallback(() => navigation.setParams({ at: undefined }), [navigation]);
  if (!title) return <Missing what="chat" groupId={groupId} tool="chat" />;
  return (
    <>
      <ChatHeader chat={chat} title={title} />
      {!isOpening && (
        <Conversation
          key={`${groupId}/${chatId}`}
          chat={chat}
          at={MessageNumber.safeParse(at).data}
          onShown={forgetAt}
        />
      )}
    </>
  );
}

function Conversation({ chat, at, onShown }: { chat: ChatRef; at?: number; onShown: () => void }): ReactNode {
  const session = useSession();
  const { clock } = useDevice().ports;
  const [reading] = useState(() => new Reading(session, clock, chat, at));
  const hasSent = useSignal(reading.hasSent);
  const mayWrite = useMayWrite(chat.groupId);
  useEffect(() => reading.start(), [reading]);
  useEffect(() => {
    if (!at) return;
    reading.show(at);
    onShown();
  }, [at, onShown, reading]);

  return (
    <ReadingContext value={reading}>
      <Presence />
      <PinBar />
      <View style={styles.fill}>
        <MessageActionsProvider>
          <MessageList />
        </MessageActionsProvider>
        <Bursts />
      </View>
      {hasSent && <AlertOffer />}
      <QuickReplies chat={chat} />
      {mayWrite ? <Composer chat={chat} /> : <ClosedChat chat={chat} />}
    </ReadingContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
