import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Text } from './Text';

export interface TableColumn<Item> {
  title: string;
  /** Minimum width. Spare width is shared in proportion to it. */
  width: number;
  /** Right-aligned, in the numeric typeface. */
  isNumeric?: boolean;
  renderCell: (item: Item) => ReactNode;
}

interface DataTableProps<Item> {
  /** The accessible name. */
  label: string;
  columns: TableColumn<Item>[];
  items: readonly Item[];
}

function getCellStyle({ width, isNumeric }: Pick<TableColumn<unknown>, 'width' | 'isNumeric'>): ViewStyle {
  return {
    width,
    flexGrow: width,
    paddingHorizontal: spacing.xs,
    alignItems: isNumeric ? 'flex-end' : 'flex-start',
  };
}

/** A table of up to a few hundred rows, all rendered at once. It scrolls sideways when it does not fit. */
export function DataTable<Item>({ label, columns, items }: DataTableProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView horizontal tabIndex={0} style={styles.scroller} contentContainerStyle={styles.growing}>
      <View role="table" aria-label={label} style={styles.growing}>
        <View role="row" style={[styles.row, styles.header]}>
          {columns.map((column) => (
            <View key={column.title} role="columnheader" style={getCellStyle(column)}>
              <Text variant="label" color="mutedText" style={styles.text}>
                {column.title}
              </Text>
            </View>
          ))}
        </View>
        {items.map((item, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.row}>
            {columns.map((column) => {
              const cell = column.renderCell(item);
              return (
                <View key={column.title} role="cell" style={getCellStyle(column)}>
                  {typeof cell === 'object' ? (
                    cell
                  ) : (
                    <Text variant={column.isNumeric ? 'numeric' : 'body'} style={styles.text}>
                      {cell}
                    </Text>
                  )}
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  growing: { flexGrow: 1 },
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  header: { paddingVertical: spacing.xs, backgroundColor: palette.mutedSurface },
  text: { maxWidth: '100%' },
}));
