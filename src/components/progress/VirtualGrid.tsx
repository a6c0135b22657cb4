import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { clampValue } from '@/domain/math';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

/** Items that are rendered beyond each edge of the viewport. */
const OVERSCAN_COUNT = 3;

export interface GridMetrics {
  rowHeaderWidth: number;
  columnHeaderHeight: number;
  minColumnWidth: number;
  maxColumnWidth: number;
  rowHeight: number;
}

interface VirtualGridProps<RowItem, ColumnItem> {
  rows: readonly RowItem[];
  columns: readonly ColumnItem[];
  metrics: GridMetrics;
  corner: ReactNode;
  renderRowHeader: (row: RowItem) => ReactNode;
  renderColumnHeader: (column: ColumnItem) => ReactNode;
  renderCell: (row: RowItem, column: ColumnItem) => ReactNode;
}

function sliceVisibleItems<Item>(
  items: readonly Item[],
  firstIndex: number,
  visibleCount: number,
): { item: Item; index: number }[] {
  const start = Math.max(0, firstIndex - OVERSCAN_COUNT);
  const end = firstIndex + Math.ceil(visibleCount) + OVERSCAN_COUNT;
  return items.slice(start, end).map((item, offset) => ({ item, index: start + offset }));
}

/** Scrolls on both axes with its headers in view, and renders only the cells near the viewport. */
export function VirtualGrid<RowItem extends { id: string }, ColumnItem extends { id: string }>({
  rows,
  columns,
  metrics: { rowHeaderWidth, columnHeaderHeight, minColumnWidth, maxColumnWidth, rowHeight },
  corner,
  renderRowHeader,
  renderColumnHeader,
  renderCell,
}: VirtualGridProps<RowItem, ColumnItem>): ReactElement {
  const [viewport = { width: 0, height: 0 }, handleLayout] = useMeasuredSize();
  const [firstRowIndex, setFirstRowIndex] = useState(0);
  const [firstColumnIndex, setFirstColumnIndex] = useState(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const sharedWidth = Math.floor((viewport.width - rowHeaderWidth) / columns.length);
  const columnWidth = clampValue(sharedWidth, minColumnWidth, maxColumnWidth);
  const handleHorizontalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setFirstColumnIndex(Math.floor(nativeEvent.contentOffset.x / columnWidth)),
      }),
    [scrollX, columnWidth],
  );
  const visibleColumns = sliceVisibleItems(columns, firstColumnIndex, viewport.width / columnWidth);

  const renderLine = (header: ReactNode, renderItem: (column: ColumnItem) => ReactNode): ReactElement => (
    <>
      <Animated.View
        style={[styles.item, styles.header, { width: rowHeaderWidth, transform: [{ translateX: scrollX }] }]}
      >
        {header}
      </Animated.View>
      {visibleColumns.map(({ item, index }) => (
        <View
          key={item.id}
          style={[styles.item, { left: rowHeaderWidth + index * columnWidth, width: columnWidth }]}
        >
          {renderItem(item)}
        </View>
      ))}
    </>
  );

  return (
    <Animated.ScrollView
      horizontal
      testID="grid-columns"
      bounces={false}
      scrollEventThrottle={16}
      onScroll={handleHorizontalScroll}
      onLayout={handleLayout}
    >
      <View style={{ width: rowHeaderWidth + columns.length * columnWidth }}>
        <View style={{ height: columnHeaderHeight }}>{renderLine(corner, renderColumnHeader)}</View>
        <ScrollView
          testID="grid-rows"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setFirstRowIndex(Math.floor(nativeEvent.contentOffset.y / rowHeight))
          }
          contentContainerStyle={{ height: rows.length * rowHeight }}
          style={styles.body}
        >
          {sliceVisibleItems(rows, firstRowIndex, viewport.height / rowHeight).map(({ item, index }) => (
            <View key={item.id} style={[styles.row, { top: index * rowHeight, height: rowHeight }]}>
              {renderLine(renderRowHeader(item), (column) => renderCell(item, column))}
            </View>
          ))}
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  row: { position: 'absolute', left: 0, right: 0 },
  item: { position: 'absolute', top: 0, bottom: 0 },
  header: { zIndex: 1 },
});
