import Copy from 'lucide-react-native/icons/copy';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share2 from 'lucide-react-native/icons/share-2';
import { useDevice } from '../../session/contexts';
import { useCopy } from '../../session/useCopy';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { wordError } from '../../wording/errors';
import type { CheckedContact } from './checkedContacts';
import { invitationWith, useMyLink } from './useMyLink';

/** Returns a function that offers ways to send someone my link. The server sends nothing to anyone. */
export function useInviteContact(): (contact: CheckedContact) => void {
  const { contacts, shareText } = useDevice();
  const { link, error, askAgain } = useMyLink();
  const show = useDialog();
  const copy = useCopy();

  async function draftText(number: string, text: string): Promise<void> {
    if (!(await contacts?.draftText(number, text).catch(() => false)))
      showToast('This device can’t send texts. Share your link another way.');
  }

  return ({ name, numbers }) => {
    if (!link) {
      askAgain();
      return showToast(wordError(error ?? 'unavailable'));
    }
    const text = invitationWith(link);
    show({
      type: 'menu',
      title: `Invite ${name}`,
      actions: [
        ...numbers.map((number) => ({
          label: `Text ${number}`,
          icon: MessageSquare,
          onPress: () => void draftText(number, text),
        })),
        shareText
          ? { label: 'Share another way', icon: Share2, onPress: () => void shareText(text) }
          : { label: 'Copy invitation', icon: Copy, onPress: () => copy(text) },
      ],
    });
  };
}
