import { isClosed, mayModerate } from '@friends/core/chat/access';
import { Message } from '@friends/core/chat/rows';
import { threadOf } from '@friends/core/chat/views';
import { hitOf } from '@friends/core/search/messages';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useEffect, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { Loading } from '../../../ui/EmptyState';
import { useCopyToAlbum } from '../../albums/useCopyToAlbum';
import { Viewer } from '../../media/viewer/Viewer';
import { useReport } from '../../reports/useReport';
import { useMessageSearch } from '../../search/useMessageSearch';
import { sharedFiles } from './sharedFiles';
import { useDeleteFile } from './useDeleteFile';

/** How near the oldest message found so far the search goes on. */
const LOOK_AHEAD = 5;

/** Pages through a chat's pictures in the chat's order, or from Photos and files in that list's. */
export function MessageViewerScreen({ route: { params } }: ScreenProps<'MessageViewer'>): ReactNode {
  const { groupId, listOf } = params;
  const go = useGo();
  const report = useReport();
  const askToDelete = useDeleteFile();
  const [{ chatId, id, sort, place }, setShown] = useState({
    chatId: params.chatId,
    id: params.messageId,
    sort: Number(params.at),
    place: Number(params.place),
  });
  const scope = { groupId, chatId: listOf === 'group' ? undefined : params.chatId };
  const { found, status, findMore } = useMessageSearch('', 'pictures', scope);
  const row = useLive(
    (session) => session.find(Message, threadOf({ groupId, chatId }), { id, sort }),
    [chatId, groupId, id, sort],
  );
  const message = typeof row === 'object' ? row : undefined;
  const mayDelete = useLive(
    ({ view, personId }) => message && !isClosed(view, groupId) && mayModerate(view, message, personId),
    [groupId, message],
  );

  const foundAt = found.findIndex((each) => each.id === id);
  const hit = message ? hitOf('pictures', message) : found[foundAt];
  const own = hit?.attachments ?? [];
  const file = own[Math.min(place, own.length - 1)];
  const copyToAlbum = useCopyToAlbum(groupId, message, file ? [file] : []);

  const needsMore = hit && status === 'hasMore' && (foundAt < 0 || foundAt + LOOK_AHEAD > found.length);
  useEffect(() => {
    if (needsMore) findMore();
  }, [findMore, needsMore]);

  const [hasShown, setHasShown] = useState(false);
  if (file && !hasShown) setHasShown(true);
  const isEmptied = hasShown && message !== undefined && !file;
  useEffect(() => {
    if (isEmptied) go.back();
  }, [go, isEmptied]);

  if (isEmptied) return null;
  if (!hit || !file)
    return row === 'loading' ? <Loading /> : <Missing what="photo" groupId={groupId} tool="chat" />;

  const newestFirst = foundAt < 0 ? [hit] : found.map((each) => (each.id === id ? hit : each));
  const files = sharedFiles(listOf ? newestFirst : newestFirst.reverse(), hit);
  const index = files.findIndex((each) => each.id === file.id);

  function turn(direction: number): void {
    const next = files[index + direction];
    if (next) setShown({ ...next.message, place: next.place });
  }

  return (
    <Viewer
      files={[files[index - 1]?.file, file, files[index + 1]?.file]}
      credit={{ groupId, personId: hit.authorId, at: hit.at }}
      place={index}
      position={own.length > 1 ? `${own.indexOf(file) + 1} of ${own.length}` : ''}
      caption={hit.text}
      actions={[
        {
          label: 'Show in chat',
          icon: MessageCircle,
          onPress: () =>
            (listOf === 'group' ? go.onTo : go.backTo)('Chat', { groupId, chatId, at: String(hit.sort) }),
        },
        ...(copyToAlbum ? [{ label: 'Add to album', icon: ImagePlus, onPress: copyToAlbum }] : []),
      ]}
      onTurn={turn}
      onDelete={message && mayDelete ? () => askToDelete(message, file) : undefined}
      onReport={message && (() => report({ message }))}
    />
  );
}
