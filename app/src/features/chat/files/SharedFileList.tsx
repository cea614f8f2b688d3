import type { Hit } from '@friends/core/search/messages';
import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { listColumn, size, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { FileRow } from '../../media/FileRow';
import { shortNameIn } from '../wording';
import type { SharedFile } from './sharedFiles';

interface SharedFileListProps {
  items: readonly SharedFile[];
  onEndReached: () => void;
  footer: ReactElement;
  onShow: (message: Hit) => void;
}

export function SharedFileList({ items, onEndReached, footer, onShow }: SharedFileListProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <LegendList
      recycleItems={false}
      data={items}
      renderItem={({ item }) => <SharedFileCard {...item} onShow={onShow} />}
      keyExtractor={({ id }) => id}
      onEndReached={onEndReached}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: bottom + space.gutter }}
      style={styles.fill}
    />
  );
}

function SharedFileCard({
  file,
  message,
  onShow,
}: SharedFile & Pick<SharedFileListProps, 'onShow'>): ReactNode {
  const { groupId, authorId, at } = message;
  const dates = useDates();
  const author = useLive((session) => shortNameIn(session, groupId, authorId), [authorId, groupId]);
  return (
    <View style={styles.column}>
      <Card>
        <FileRow attachment={file} ink="text" />
        <Touchable onPress={() => onShow(message)} style={styles.origin}>
          <Text variant="detail" color="muted" style={styles.fill}>{`${author} · ${dates.stamp(at)}`}</Text>
          <Text variant="detail" weight="semibold" color="accentText">
            Show in chat
          </Text>
        </Touchable>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...listColumn, paddingHorizontal: space.gutter, paddingBottom: space.md },
  origin: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
