import type { AlbumItemRow, AlbumRef } from '@friends/core/albums/rows';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useSaveFiles } from '../media/useSaveFiles';
import { useDeleteItems } from './useDeleteItems';

interface SelectionBarProps {
  album: AlbumRef;
  items: readonly AlbumItemRow[];
  onDone: () => void;
}

export function SelectionBar({ album, items, onDone }: SelectionBarProps): ReactNode {
  const save = useSaveFiles();
  const askToDelete = useDeleteItems(album);
  const isEmpty = items.length === 0;
  useAndroidBack(onDone);
  return (
    <>
      <Text aria-live="polite" variant="row" numberOfLines={1} style={styles.count}>
        {isEmpty ? 'Select photos' : `${items.length} selected`}
      </Text>
      <IconButton
        label="Save selected"
        icon={Download}
        disabled={isEmpty}
        onPress={() => save(items.map(({ data }) => data.file)) && onDone()}
      />
      <IconButton
        label="Delete selected"
        icon={Trash}
        disabled={isEmpty}
        onPress={() => askToDelete(items, onDone)}
      />
      <IconButton label="Stop selecting" icon={X} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({ count: { flex: 1 } });
