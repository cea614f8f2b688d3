import { mayModerate } from '@friends/core/chat/access';
import { deleteMessage, isEditable, react } from '@friends/core/chat/commands';
import { DELETED_TEXT, gistOf } from '@friends/core/chat/gist';
import { pinMessage } from '@friends/core/chat/pins';
import { type MessageRow, Pin } from '@friends/core/chat/rows';
import { chatRefOf } from '@friends/core/chat/views';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSession } from '../../../session/contexts';
import { useCopy } from '../../../session/useCopy';
import { useDates } from '../../../session/useDates';
import { useRun } from '../../../session/useRun';
import type { Action } from '../../../ui/Button';
import { MenuBody, useDialog } from '../../../ui/dialogs';
import { Text } from '../../../ui/Text';
import { afterClosing, type OpenPerson } from '../../friends/useOpenPerson';
import { useReport } from '../../reports/useReport';
import { EmojiPicker } from '../emoji/EmojiPicker';
import { QuickReactions } from '../emoji/QuickReactions';
import { useSendBurst } from '../emoji/useSendBurst';
import { useMayWrite } from '../useChats';
import { useCurrent } from '../useCurrent';
import { PIN_EMBLEM } from '../usePins';
import { nameIn } from '../wording';
import { Readers } from './Readers';

interface MessageMenuProps {
  of: MessageRow;
  reply: (message: MessageRow) => void;
  edit: (message: MessageRow) => void;
  cardMakers: (message: MessageRow) => Action[];
  openPerson: OpenPerson;
  close: () => void;
}

export function MessageMenu({ of, reply, edit, cardMakers, openPerson, close }: MessageMenuProps): ReactNode {
  const session = useSession();
  const dates = useDates();
  const run = useRun();
  const copy = useCopy();
  const show = useDialog();
  const message = useCurrent(of);
  const chat = chatRefOf(message);
  const sendBurst = useSendBurst(chat);
  const report = useReport();
  const mayWrite = useMayWrite(chat.groupId);
  const { view, personId: me } = session;
  const { data } = message;
  const ids = { groupId: chat.groupId, messageId: message.id };
  const mine = data.reactions?.find(({ personId }) => personId === me)?.emoji;
  const isPinned = view.get(Pin, message.space, message.id) !== undefined;

  const reacting = {
    chosen: mine,
    onPick(emoji: string): void {
      close();
      run(react, { ...ids, emoji: emoji === mine ? null : emoji });
    },
    onHold: (emoji: string): void => sendBurst(emoji, close),
  };
  const showAllEmoji = (): void =>
    show({ type: 'custom', title: 'React', render: () => <EmojiPicker {...reacting} /> });
  const showReaders = (): void =>
    show({
      type: 'custom',
      title: 'Seen by',
      render: () => <Readers of={message} onOpen={afterClosing(close, openPerson)} />,
    });

  function askToDelete(): void {
    show({
      type: 'confirm',
      title: 'Delete this message?',
      body: 'It is erased for everyone. This can’t be undone.',
      action: { label: 'Delete', onPress: () => run(deleteMessage, ids) },
    });
  }

  if (data.deleted) return <Text color="muted">{DELETED_TEXT}</Text>;
  return (
    <>
      <View>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {`${nameIn(session, chat.groupId, data.authorId)} · ${dates.span(data.at)}`}
        </Text>
        <Text numberOfLines={2}>{gistOf(data)}</Text>
      </View>
      {mayWrite && <QuickReactions {...reacting} onMore={showAllEmoji} />}
      <MenuBody
        close={close}
        actions={[
          mayWrite && { label: 'Reply', icon: Reply, onPress: () => reply(message) },
          data.text !== '' && { label: 'Copy text', icon: Copy, onPress: () => copy(data.text) },
          mayWrite &&
            data.authorId === me &&
            isEditable(data) && { label: 'Edit message', icon: Pencil, onPress: () => edit(message) },
          mayWrite && {
            label: isPinned ? 'Unpin' : 'Pin',
            icon: isPinned ? PinOff : PIN_EMBLEM.icon,
            onPress: () => run(pinMessage, { ...ids, isPinned: !isPinned }),
          },
          ...cardMakers(message),
          mayWrite && { label: 'Seen by', icon: CheckCheck, onPress: showReaders },
          data.authorId !== me && { label: 'Report', icon: Flag, onPress: () => report({ message }) },
          mayWrite &&
            mayModerate(view, message, me) && {
              label: 'Delete message',
              icon: Trash,
              isDestructive: true,
              onPress: askToDelete,
            },
        ]}
      />
    </>
  );
}
