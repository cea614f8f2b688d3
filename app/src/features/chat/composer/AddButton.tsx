import type { ChatRef } from '@friends/core/chat/readMarkers';
import Camera from 'lucide-react-native/icons/camera';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useDialog } from '../../../ui/dialogs';
import { IconButton } from '../../../ui/IconButton';
import { useCardPickers } from '../../cards/useCardActions';
import { EmojiPicker } from '../emoji/EmojiPicker';
import { useSendBurst } from '../emoji/useSendBurst';

interface AddButtonProps {
  chat: ChatRef;
  pick: (source: 'library' | 'camera' | 'files') => void;
}

/** Offers all that a message can be besides text. */
export function AddButton({ chat, pick }: AddButtonProps): ReactNode {
  const go = useGo();
  const show = useDialog();
  const cardPickers = useCardPickers(chat);
  const sendBurst = useSendBurst(chat);

  function pickBurst(): void {
    show({
      type: 'custom',
      title: 'Send an emoji burst',
      render: (close) => <EmojiPicker onPick={(emoji) => sendBurst(emoji, close)} />,
    });
  }

  function showMenu(): void {
    show({
      type: 'menu',
      title: 'Add to the chat',
      actions: [
        { label: 'Photos and videos', icon: Image, onPress: () => pick('library') },
        { label: 'Camera', icon: Camera, onPress: () => pick('camera') },
        { label: 'File', icon: Paperclip, onPress: () => pick('files') },
        { label: 'Poll', icon: ChartBar, onPress: () => go.to('NewPoll', chat) },
        ...cardPickers(),
        { label: 'Emoji burst', icon: PartyPopper, onPress: pickBurst },
      ],
    });
  }

  return <IconButton label="Add to the chat" icon={Plus} onPress={showMenu} />;
}
