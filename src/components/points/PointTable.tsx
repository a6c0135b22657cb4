import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createPointSorter } from '@/domain/measurement/pointSorter';
import { extendSelection, toggleId } from '@/domain/selection';
import { usePointSearch } from '@/hooks/points/usePointSearch';
import { useOpenSite } from '@/hooks/site/useOpenSite';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useStableCallback } from '@/hooks/useStableCallback';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import type { SurveyPoint } from '@/types/records/surveyPoint';
import { Column, EmptyState, SearchField, VirtualList, type VirtualListRef } from '../ui';
import { PointTableHeader } from './PointTableHeader';
import { type ModifierKeys, PointTableRow } from './PointTableRow';
import { fitColumns, type PointSort, usePointColumns } from './usePointColumns';

/** For the checkbox and a browser's scroll bar. */
const RESERVED_WIDTH = TOUCH_TARGET_SIZE + spacing.lg;

interface PointTableProps {
  points: readonly SurveyPoint[];
  /** In the order of selection. */
  selectedIds: readonly string[];
  onSelectionChange: (pointIds: string[]) => void;
  /** A press on a row without a modifier key. Default: selects only that point. */
  onOpenPoint?: (point: SurveyPoint) => void;
}

/** A searchable, sortable and virtualized table that fills its parent and shows the columns that fit. */
export function PointTable({
  points,
  selectedIds,
  onSelectionChange,
  onOpenPoint,
}: PointTableProps): ReactElement {
  const { t } = useTranslation(['points', 'common']);
  const { canEditSection } = useOpenSite();
  const listRef = useRef<VirtualListRef<SurveyPoint>>(null);
  const [frame, handleLayout] = useMeasuredSize();
  const width = frame?.width ?? 0;
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState<PointSort>({ columnId: 'name', isDescending: false });

  const columns = usePointColumns();
  const visibleColumns = useMemo(() => fitColumns(columns, width - RESERVED_WIDTH), [columns, width]);
  const sortColumn = columns.find(({ id }) => id === sort.columnId) ?? columns[0];
  const sortPoints = useMemo(
    () => createPointSorter(sortColumn.getValue, sort.isDescending),
    [sortColumn, sort.isDescending],
  );
  const sortedPoints = useMemo(() => sortPoints(points), [sortPoints, points]);
  // Not deferred: FlashList mutates its layout while it renders, so an interrupted render leaves invalid indexes.
  const rows = usePointSearch(sortedPoints, query);
  const selectedIdSet = useMemo(() => new Set(selectedIds), [selectedIds]);
  const isAllSelected = rows.length > 0 && rows.every(({ id }) => selectedIdSet.has(id));

  const revealRow = useEffectEvent((pointId: string | undefined) => {
    const index = rows.findIndex(({ id }) => id === pointId);
    if (index < 0 || !listRef.current?.getLayout(index)) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (index < startIndex || index > endIndex)
      void listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [sort, query]);
  const onlySelectedId = selectedIds.length === 1 ? selectedIds[0] : undefined;
  useEffect(() => revealRow(onlySelectedId), [onlySelectedId]);

  const listRowIds = (): string[] => rows.map(({ id }) => id);
  const handleRowPress = useStableCallback(
    (point: SurveyPoint, { shiftKey, ctrlKey, metaKey }: ModifierKeys) => {
      if (shiftKey) onSelectionChange(extendSelection(selectedIds, listRowIds(), point.id));
      else if (ctrlKey || metaKey) onSelectionChange(toggleId(selectedIds, point.id));
      else if (onOpenPoint) onOpenPoint(point);
      else onSelectionChange([point.id]);
    },
  );

  if (points.length === 0) {
    return (
      <EmptyState
        icon="place"
        title={t('table.emptyTitle')}
        message={t(canEditSection ? 'table.emptyMessage' : 'table.emptyViewerMessage')}
      />
    );
  }
  return (
    <Column gap="none" isFlexible testID="point-table" onLayout={handleLayout}>
      <View style={{ padding: spacing.sm }}>
        <SearchField label={t('table.search')} value={query} onChangeText={setQuery} />
      </View>
      <PointTableHeader
        columns={columns}
        visibleColumns={visibleColumns}
        sortColumn={sortColumn}
        sort={sort}
        rowCount={rows.length}
        isAllSelected={isAllSelected}
        onSortChange={setSort}
        onToggleAll={() => onSelectionChange(isAllSelected ? [] : listRowIds())}
      />
      {rows.length === 0 && <EmptyState icon="search-off" title={t('common:noMatches')} />}
      {rows.length > 0 && width > 0 && (
        <VirtualList
          ref={listRef}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PointTableRow
              point={item}
              columns={visibleColumns}
              isSelected={selectedIdSet.has(item.id)}
              onPress={handleRowPress}
            />
          )}
        />
      )}
    </Column>
  );
}
