import { homeOf } from '@friends/core/sync/space';
import type { StopRow } from '@friends/core/trips/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { radius, space } from '../../ui/theme';
import { MediaTile } from '../media/MediaTile';

const ACROSS = 3;

/** Rows of three, under a larger one or two if they don't divide evenly. */
export function StopPhotos({ stop }: { stop: StopRow }): ReactNode {
  const go = useGo();
  const { photos } = stop.data;
  if (photos.length === 0) return null;
  const short = (ACROSS - (photos.length % ACROSS)) % ACROSS;
  const rows = Array.from({ length: Math.ceil(photos.length / ACROSS) }, (_, row) =>
    photos.slice(Math.max(0, row * ACROSS - short), (row + 1) * ACROSS - short),
  );
  return (
    <View style={styles.photos}>
      {rows.map((row) => (
        <View key={row[0]?.id} style={[styles.row, { aspectRatio: row.length === 1 ? 16 / 9 : ACROSS }]}>
          {row.map((photo) => (
            <MediaTile
              key={photo.id}
              attachment={photo}
              label={`Photo ${photos.indexOf(photo) + 1} of ${photos.length}`}
              version={row.length === 1 ? 'view' : 'thumb'}
              style={styles.photo}
              onPress={() =>
                go.to('StopViewer', { groupId: homeOf(stop.space), tripId: stop.parent, itemId: photo.id })
              }
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { gap: 2, margin: space.md, marginTop: 0, overflow: 'hidden', borderRadius: radius.tile },
  row: { flexDirection: 'row', gap: 2 },
  photo: { flex: 1, outlineOffset: -2 },
});
