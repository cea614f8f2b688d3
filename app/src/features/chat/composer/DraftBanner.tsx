import type { ChatRef } from '@friends/core/chat/readMarkers';
import { Message } from '@friends/core/chat/rows';
import { threadOf } from '@friends/core/chat/views';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../../../session/useLive';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { nameIn, wordFound } from '../wording';
import type { Draft } from './drafts';

/** Says which message is being edited or answered. */
export function DraftBanner({
  chat,
  draft,
  onCancel,
}: {
  chat: ChatRef;
  draft: Draft;
  onCancel: () => void;
}): ReactNode {
  const { edit, replyTo } = draft;
  const place = edit ? (edit.notSentId ? undefined : edit.of) : replyTo;
  const { author, gist } = useLive(
    (session) => {
      const found = place && session.find(Message, threadOf(chat), place);
      const authorId = typeof found === 'object' ? found.data.authorId : undefined;
      const name =
        authorId && (authorId === session.personId ? 'yourself' : nameIn(session, chat.groupId, authorId));
      return { author: name ?? 'a message', gist: found && wordFound(found) };
    },
    [chat, place?.id],
  );
  return (
    <View style={styles.banner}>
      <Icon glyph={edit ? Pencil : Reply} color="accentText" />
      <View style={styles.words}>
        <Text variant="detail" weight="semibold" color="accentText" numberOfLines={1}>
          {edit ? 'Editing your message' : `Replying to ${author}`}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {gist}
        </Text>
      </View>
      <IconButton
        label={edit ? 'Stop editing' : 'Stop replying'}
        icon={X}
        variant="quiet"
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.gutter, paddingStart: space.md },
  words: { flex: 1 },
});
