import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import { Icon, OptionDialog, Row, Text, Touchable } from '../ui';
import { SelectionCheckbox } from './PointTableRow';
import { getCellStyle, type PointColumn, type PointSort } from './usePointColumns';

interface SortButtonProps {
  column: PointColumn;
  sort: PointSort;
  style: ViewStyle;
  onPress: () => void;
}

function SortButton({ column, sort, style, onPress }: SortButtonProps): ReactElement {
  const { t } = useTranslation('points');
  const isActive = column.id === sort.columnId;
  const activeLabel = t(sort.isDescending ? 'table.descending' : 'table.ascending', { column: column.title });
  return (
    <Touchable aria-label={isActive ? activeLabel : column.title} onPress={onPress} style={style}>
      <Text
        variant="label"
        color={isActive ? 'accent' : 'mutedText'}
        numberOfLines={1}
        style={{ flexShrink: 1 }}
      >
        {column.title}
      </Text>
      {isActive && (
        <Icon name={sort.isDescending ? 'arrow-downward' : 'arrow-upward'} size={16} color="accent" />
      )}
    </Touchable>
  );
}

interface PointTableHeaderProps {
  columns: PointColumn[];
  /** Undefined in the two-line layout, which sorts through a dialog. */
  visibleColumns: PointColumn[] | undefined;
  sortColumn: PointColumn;
  sort: PointSort;
  rowCount: number;
  isAllSelected: boolean;
  onSortChange: (sort: PointSort) => void;
  onToggleAll: () => void;
}

export function PointTableHeader({
  columns,
  visibleColumns,
  sortColumn,
  sort,
  rowCount,
  isAllSelected,
  onSortChange,
  onToggleAll,
}: PointTableHeaderProps): ReactElement {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function sortByColumn(columnId: PointColumn['id']): void {
    onSortChange({
      columnId,
      isDescending: columnId === sort.columnId ? !sort.isDescending : columnId === 'measured_at',
    });
  }

  return (
    <Row gap="none" style={styles.header}>
      <SelectionCheckbox label={t('table.selectAll')} isChecked={isAllSelected} onPress={onToggleAll} />
      {visibleColumns?.map((column) => (
        <SortButton
          key={column.id}
          column={column}
          sort={sort}
          style={getCellStyle(column)}
          onPress={() => sortByColumn(column.id)}
        />
      )) ?? (
        <>
          <Text variant="label" color="mutedText" style={styles.count}>
            {t('table.count', { total: rowCount })}
          </Text>
          <SortButton
            column={sortColumn}
            sort={sort}
            style={styles.sortButton}
            onPress={() => setIsDialogOpen(true)}
          />
        </>
      )}
      {isDialogOpen && (
        <OptionDialog
          title={t('table.sortBy')}
          options={columns.map(({ id, title }) => ({ value: id, label: title }))}
          value={sort.columnId}
          onSelect={sortByColumn}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { borderBottomWidth: 1, borderColor: palette.border, backgroundColor: palette.mutedSurface },
  count: { flex: 1 },
  sortButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
}));
