import { mayChangeChat } from '@friends/core/chat/access';
import { deleteChat, renameChat } from '@friends/core/chat/chatCommands';
import { muteChat, mutedUntil } from '@friends/core/chat/mutes';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { ChatName } from '@friends/core/chat/rows';
import { DAY, HOUR } from '@friends/core/time/durations';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useGo } from '../../navigation/useGo';
import { useDevice, useSession } from '../../session/contexts';
import { useRun, useSave } from '../../session/useRun';
import type { Action } from '../../ui/Button';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { openChatOf } from './useChats';

const MUTES = { 'For 1 hour': HOUR, 'For 8 hours': 8 * HOUR, 'For a week': 7 * DAY, Always: null };

/** Returns a function that shows what can be done with a chat. */
export function useChatMenu(chat: ChatRef, fromHeader: readonly Action[]): () => void {
  const session = useSession();
  const { view, personId } = session;
  const { clock } = useDevice().ports;
  const go = useGo();
  const run = useRun();
  const save = useSave();
  const show = useDialog();
  const unmute = (): boolean => run(muteChat, { ...chat, until: 0 });

  function askHowLong(): void {
    show({
      type: 'menu',
      title: 'Mute this chat',
      actions: Object.entries(MUTES).map(([label, duration]) => ({
        label,
        onPress() {
          if (run(muteChat, { ...chat, until: duration && clock.now() + duration }))
            showToast('Muted. Mentions still reach you.', unmute);
        },
      })),
    });
  }

  function askForName(initial: string): void {
    show({
      type: 'prompt',
      title: 'Rename chat',
      label: 'Chat name',
      initial,
      schema: ChatName,
      submitLabel: 'Save',
      onSubmit: (name) => save(renameChat, { ...chat, name }),
    });
  }

  function askToDelete(name: string): void {
    show({
      type: 'confirm',
      title: `Delete ${name}?`,
      body: 'Its messages, photos and files are erased for everyone. This can’t be undone.',
      action: { label: 'Delete', onPress: () => run(deleteChat, chat) && go.back() },
    });
  }

  return () => {
    const place = openChatOf(session, chat);
    if (!place) return;
    const { title: name, other, isOpen } = place;
    const mayChange = mayChangeChat(view, place.chat, personId);
    const isMuted = clock.now() < mutedUntil(view, chat, personId);
    show({
      type: 'menu',
      title: 'Chat options',
      actions: [
        other
          ? { label: 'See profile', icon: User, onPress: () => go.to('Person', { personId: other.id }) }
          : {
              label: 'Open the group',
              icon: Users,
              onPress: () => go.to('Group', { groupId: chat.groupId }),
            },
        ...fromHeader,
        isOpen && isMuted && { label: 'Unmute', icon: Bell, onPress: unmute },
        isOpen && !isMuted && { label: 'Mute', icon: BellOff, onPress: askHowLong },
        mayChange && { label: 'Rename chat', icon: Pencil, onPress: () => askForName(name) },
        mayChange && {
          label: 'Delete chat',
          icon: Trash,
          isDestructive: true,
          onPress: () => askToDelete(name),
        },
      ],
    });
  };
}
