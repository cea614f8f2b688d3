import type { AlbumItemRow } from '@friends/core/albums/rows';
import { personIn } from '@friends/core/groups/views';
import { homeOf } from '@friends/core/sync/space';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Icon } from '../../ui/Icon';
import { overPicture } from '../../ui/overPicture';
import { radius, themedStyles } from '../../ui/theme';
import { MediaTile } from '../media/MediaTile';
import { NOUNS } from '../media/wording';

interface AlbumTileProps {
  item: AlbumItemRow;
  style: StyleProp<ViewStyle>;
  /** Undefined unless the person is selecting. */
  isSelected?: boolean;
  onToggle?: (itemId: string) => void;
}

export const AlbumTile = memo(function AlbumTile({
  item,
  style,
  isSelected,
  onToggle,
}: AlbumTileProps): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const dates = useDates();
  const groupId = homeOf(item.space);
  const { file, addedBy } = item.data;
  const author = useLive(({ view }) => personIn(view, groupId, addedBy).name, [addedBy, groupId]);
  const isSelecting = isSelected !== undefined;
  const toggle = (): void => onToggle?.(item.id);
  return (
    <MediaTile
      attachment={file}
      label={`${NOUNS[file.type]} by ${author}, ${dates.stamp(item.sort)}`}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      style={style}
      onPress={
        isSelecting ? toggle : () => go.to('AlbumViewer', { groupId, albumId: item.parent, itemId: item.id })
      }
      onLongPress={onToggle && toggle}
    >
      {isSelected && <View style={styles.frame} />}
      {isSelecting && (
        <View style={[styles.mark, isSelected && styles.marked]}>
          {isSelected && <Icon glyph={Check} size={15} color="onAccent" />}
        </View>
      )}
    </MediaTile>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  frame: { position: 'absolute', inset: 0, borderWidth: 3, borderColor: colors.accent },
  mark: {
    position: 'absolute',
    top: 7,
    start: 7,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: overPicture.ink,
    backgroundColor: colors.scrim,
  },
  marked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
