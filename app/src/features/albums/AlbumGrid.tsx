import type { Position } from '@friends/core/sync/row';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { Heading } from '../../ui/Text';
import { listColumn, size, space, typography } from '../../ui/theme';
import { type GridRow, gridRows, type Period } from './gridRows';

const GAP = 2;
const TILE_SIDE = 140;

interface AlbumGridProps<Item> {
  items: readonly Item[];
  period: Period;
  renderTile: (item: Item, style: ViewStyle) => ReactNode;
  /** The tiles are drawn again when it changes. */
  selected?: ReadonlySet<string>;
  onEndReached: () => void;
  header?: ReactElement;
  footer: ReactElement;
}

export function AlbumGrid<Item extends Position>({
  items,
  period,
  selected,
  renderTile,
  onEndReached,
  header,
  footer,
}: AlbumGridProps<Item>): ReactNode {
  const window = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const { languageTag } = useDevice().locale;
  const { day, zone } = useDates();
  const list = useRef<LegendListRef>(null);
  const [width, setWidth] = useState(Math.min(window.width, size.column));
  const [resumeAt, setResumeAt] = useState<number>();

  const columns = Math.max(3, Math.round(width / TILE_SIDE));
  const rows = useMemo(() => gridRows(items, columns, period, zone), [columns, items, period, zone]);
  const resumeIndex =
    resumeAt &&
    Math.max(
      0,
      rows.findIndex(({ at }) => at <= resumeAt),
    );
  const months = useMemo(
    () => new Intl.DateTimeFormat(languageTag, { month: 'long', year: 'numeric', timeZone: zone }),
    [languageTag, zone],
  );
  // Known without measuring, so the list can jump anywhere.
  const heights = {
    heading: Math.ceil(typography.row.lineHeight * window.fontScale) + space.lg,
    tiles: Math.round((width + GAP) / columns),
  };

  // The list starts anew at another width, as when a phone is turned, and goes on from the same photos.
  function resize(available: number): void {
    const top = list.current?.getState().start;
    // A covered screen has no width in a browser.
    if (available === 0 || available === width) return;
    setResumeAt(top ? rows[top]?.at : undefined);
    setWidth(available);
  }

  function draw({ item: row }: { item: GridRow<Item> }): ReactNode {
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
          return (
            <View key={column} style={styles.fill}>
              {item && renderTile(item, styles.fill)}
            </View>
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
      onLayout={({ nativeEvent }) => resize(Math.min(nativeEvent.layout.width, size.column))}
    >
      <LegendList
        key={`${heights.heading} ${heights.tiles}`}
        ref={list}
        data={rows}
        initialScrollIndex={resumeIndex}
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
        ListHeaderComponent={<View style={styles.column}>{header}</View>}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
        contentContainerStyle={{ paddingBottom: bottom + space.gutter }}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, outlineOffset: -2 },
  column: listColumn,
  heading: { justifyContent: 'flex-end', paddingHorizontal: space.gutter, paddingBottom: space.sm },
  footer: { paddingTop: space.lg },
  tiles: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
});
