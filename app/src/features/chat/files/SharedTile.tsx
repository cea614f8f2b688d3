import { personIn } from '@friends/core/groups/views';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useGo } from '../../../navigation/useGo';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { MediaTile } from '../../media/MediaTile';
import { NOUNS } from '../../media/wording';
import type { SharedFile } from './sharedFiles';

interface SharedTileProps extends SharedFile {
  listOf: 'chat' | 'group';
  style: StyleProp<ViewStyle>;
}

export function SharedTile({ file, message, place, listOf, style }: SharedTileProps): ReactNode {
  const { groupId, chatId, id: messageId, sort, authorId, at } = message;
  const go = useGo();
  const dates = useDates();
  const author = useLive(({ view }) => personIn(view, groupId, authorId).name, [authorId, groupId]);
  return (
    <MediaTile
      attachment={file}
      label={`${NOUNS[file.type]} by ${author}, ${dates.stamp(at)}`}
      style={style}
      onPress={() => go.to('MessageViewer', { groupId, chatId, messageId, at: sort, place, listOf })}
    />
  );
}
