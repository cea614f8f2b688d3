import type { Session } from '@friends/client/types';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { leavePairChat } from '@friends/core/friends/pairs';
import { blockOf } from '@friends/core/friends/rows';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useCopy } from '../../session/useCopy';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { changeDraft, draftOf } from './composer/drafts';
import { openChatOf } from './useChats';

/** Someone who was blocked reads the same as someone who was unfriended. */
function whyClosed(session: Session, chat: ChatRef): string {
  const other = openChatOf(session, chat)?.other;
  if (!other || other.type === 'deleted') return 'This account was deleted';
  const isBlocked = blockOf(session.view, session.personId, other.id);
  return isBlocked ? `You blocked ${other.name}` : `You and ${other.name} are no longer friends`;
}

/** In place of the composer, in the chat of two people who were friends. */
export function ClosedChat({ chat }: { chat: ChatRef }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const session = useSession();
  const go = useGo();
  const run = useRun();
  const copy = useCopy();
  const show = useDialog();
  const why = useLive((live) => whyClosed(live, chat), [chat]);
  const draft = useLive((live) => draftOf(live, chat).text, [chat]);

  function deleteChat(): void {
    if (!run(leavePairChat, { groupId: chat.groupId })) return;
    void changeDraft(session, chat, { text: '', replyTo: undefined, edit: undefined });
    go.back();
  }

  const askToDelete = (): void =>
    show({
      type: 'confirm',
      title: 'Delete this chat?',
      body: 'It leaves your devices for good, also if you become friends again. It is erased once neither of you has it.',
      action: { label: 'Delete', onPress: deleteChat },
    });

  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.sm }]}>
      <Text role="status" color="muted" centered>{`${why}, so this chat is closed.`}</Text>
      <View style={styles.actions}>
        {draft !== '' && <Chip label="Copy your draft" icon={Copy} onPress={() => copy(draft)} />}
        <Chip label="Delete chat" icon={Trash} onPress={askToDelete} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    gap: space.xs,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
}));
