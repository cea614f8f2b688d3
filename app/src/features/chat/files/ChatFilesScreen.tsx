import { useIsOffline } from '../../../session/useIsOffline';
import type { Holding } from '@friends/core/search/messages';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Missing } from '../../../navigation/Missing';
import type { Routes, ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { EmptyState, Loading } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { Segments } from '../../../ui/Segments';
import { Text } from '../../../ui/Text';
import { column, space } from '../../../ui/theme';
import { AlbumGrid } from '../../albums/AlbumGrid';
import { TOOLS } from '../../groups/emblems';
import { chatsIn } from '../../search/MessageSearch';
import { type FoundMessages, useMessageSearch } from '../../search/useMessageSearch';
import { SharedFileList } from './SharedFileList';
import { sharedFiles } from './sharedFiles';
import { SharedTile } from './SharedTile';

const KINDS = [
  { value: 'pictures', label: 'Photos and videos' },
  { value: 'files', label: 'Files' },
] as const;

const NOTHING_YET = {
  pictures: {
    emblems: [TOOLS.photos],
    title: 'No photos sent yet',
    body: 'Photos and videos from messages are collected here.',
  },
  files: {
    emblems: [{ icon: Paperclip, hue: 'blue' }],
    title: 'No files sent yet',
    body: 'Tickets, documents and other files from messages are collected here.',
  },
} as const;

/** What was sent in one chat, or in all of a group's. */
export function ChatFilesScreen({ route }: ScreenProps<'ChatFiles'>): ReactNode {
  const { groupId, chatId } = route.params;
  const go = useGo();
  const [holding, setHolding] = useState<Holding>('pictures');
  const where = useLive(
    (session) => {
      const [chat] = chatsIn(session, { groupId, chatId });
      return chat && (chatId || !chat.group ? chat.title : `All chats in ${chat.group.data.name}`);
    },
    [chatId, groupId],
  );
  if (!where) return <Missing what="chat" groupId={groupId} tool="chat" />;
  return (
    <Screen holdsList header={<Header title="Photos and files" subtitle={where} onBack={go.back} />}>
      <View style={styles.kinds}>
        <Segments label="Show" options={KINDS} value={holding} onChange={setHolding} />
      </View>
      <Shared key={holding} holding={holding} groupId={groupId} chatId={chatId} />
    </Screen>
  );
}

function Shared({ holding, ...scope }: Routes['ChatFiles'] & { holding: Holding }): ReactNode {
  const go = useGo();
  const open = scope.chatId ? go.backTo : go.to;
  const search = useMessageSearch('', holding, scope);
  const { found, status, findMore } = search;
  const list = {
    items: useMemo(() => sharedFiles(found), [found]),
    onEndReached: () => status === 'hasMore' && findMore(),
    footer: <End {...search} holding={holding} />,
  };
  if (holding === 'files')
    return (
      <SharedFileList
        {...list}
        onShow={({ groupId, chatId, sort }) => open('Chat', { groupId, chatId, at: String(sort) })}
      />
    );
  return (
    <AlbumGrid
      {...list}
      period="month"
      renderTile={(item, style) => (
        <SharedTile {...item} listOf={scope.chatId ? 'chat' : 'group'} style={style} />
      )}
    />
  );
}

function End({
  found,
  status,
  failure,
  findMore,
  retry,
  holding,
}: FoundMessages & { holding: Holding }): ReactNode {
  const isOffline = useIsOffline();
  if (status === 'searching') return <Loading />;
  if (status === 'hasMore') return <Button variant="plain" label="Look further back" onPress={findMore} />;
  if (!failure) return found.length === 0 && <EmptyState {...NOTHING_YET[holding]} />;
  return (
    <View role="status" style={styles.note}>
      <Text color="muted" centered>
        {`Only what is on this device is shown.${isOffline ? ' The rest follows when you are back online.' : ''}`}
      </Text>
      {!isOffline && <Chip label="Try again" onPress={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  kinds: { ...column, flexDirection: 'row', paddingHorizontal: space.gutter, paddingVertical: space.md },
  note: { alignItems: 'center', padding: space.gutter },
});
