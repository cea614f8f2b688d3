import type { AlbumItemRow } from '@friends/core/albums/rows';
import { LegendList } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { Heading } from '../../ui/Text';
import { size, space, typography } from '../../ui/theme';
import { AlbumTile } from './AlbumTile';
import { type GridRow, gridRows, type Period } from './gridRows';

const GAP = 2;
const TILE_SIDE = 140;

interface AlbumGridProps {
  items: readonly AlbumItemRow[];
  period: Period;
  /** Undefined unless the person is selecting. */
  selected?: ReadonlySet<string>;
  onToggle: (itemId: string) => void;
  onEndReached: () => void;
  header: ReactElement;
  footer: ReactElement;
}

export function AlbumGrid({
  items,
  period,
  selected,
  onToggle,
  onEndReached,
  header,
  footer,
}: AlbumGridProps): ReactNode {
  const window = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const { languageTag } = useDevice().locale;
  const { day, zone } = useDates();
  const [width, setWidth] = useState(Math.min(window.width, size.column));

  const columns = Math.max(3, Math.round(width / TILE_SIDE));
  const rows = useMemo(() => gridRows(items, columns, period, zone), [columns, items, period, zone]);
  const months = useMemo(
    () => new Intl.DateTimeFormat(languageTag, { month: 'long', year: 'numeric', timeZone: zone }),
    [languageTag, zone],
  );
  // Known without measuring, so the list can jump anywhere.
  const heights = {
    heading: Math.ceil(typography.row.lineHeight * window.fontScale) + space.lg,
    tiles: Math.round((width + GAP) / columns),
  };

  function draw({ item: row }: { item: GridRow }): ReactNode {
    const style = [styles.column, styles[row.type], { height: heights[row.type] }];
    if (row.type === 'heading')
      return (
        <View style={style}>
          <Heading level={2} variant="row" numberOfLines={1}>
            {period === 'day' ? day(row.at) : months.format(row.at)}
          </Heading>
        </View>
      );
    return (
      <View style={style}>
        {Array.from({ length: columns }, (_, column) => {
          const item = row.items[column];
          return item ? (
            <AlbumTile
              key={column}
              item={item}
              style={styles.fill}
              isSelected={selected?.has(item.id)}
              onToggle={onToggle}
            />
          ) : (
            <View key={column} style={styles.fill} />
          );
        })}
      </View>
    );
  }

  return (
    <View
      role="group"
      aria-label="Album"
      style={styles.fill}
      // A covered screen has no width in a browser.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(Math.min(layout.width, size.column))
      }
    >
      <LegendList
        key={`${heights.heading} ${heights.tiles}`}
        data={rows}
        extraData={selected}
        renderItem={draw}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        getFixedItemSize={({ type }) => heights[type]}
        recycleItems
        drawDistance={2 * heights.tiles}
        maintainVisibleContentPosition={false}
        onEndReached={onEndReached}
        onEndReachedThreshold={3}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.column}
        ListFooterComponent={footer}
        contentContainerStyle={{ paddingBottom: bottom + space.gutter }}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, outlineOffset: -2 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', marginHorizontal: 'auto' },
  heading: { justifyContent: 'flex-end', paddingHorizontal: space.gutter, paddingBottom: space.sm },
  tiles: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
});
