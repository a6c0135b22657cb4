import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import type { SortValue } from '@/domain/measurement/pointSorter';
import { formatDateTime } from '@/domain/text/dates';
import { formatMeters } from '@/domain/text/numbers';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { spacing } from '@/theme/metrics';
import { POINT_FIXES, type SurveyPoint } from '@/types/records/surveyPoint';
import { PointFixChip } from './PointFixChip';

export interface PointColumn {
  id: keyof SurveyPoint;
  title: string;
  /** Minimum width. */
  width: number;
  isNumeric?: boolean;
  getValue: (point: SurveyPoint) => SortValue;
  /** Default: the value. */
  renderCell?: (point: SurveyPoint) => ReactNode;
}

export interface PointSort {
  columnId: PointColumn['id'];
  isDescending: boolean;
}

/** Name, X, Y, H and fix. A table that is too narrow for these shows two-line rows instead. */
const MIN_COLUMN_COUNT = 5;

/** In order of importance. */
export function usePointColumns(): PointColumn[] {
  const { t } = useTranslation('points');
  const getMemberName = useMemberName();
  return useMemo(() => {
    const buildLengthColumn = (
      id: 'x' | 'y' | 'h' | 'sigma_h',
      title: string,
      width: number,
    ): PointColumn => ({
      id,
      title,
      width,
      isNumeric: true,
      getValue: (point) => point[id],
      renderCell: (point) => formatMeters(point[id]),
    });
    return [
      { id: 'name', title: t('fields.name'), width: 96, getValue: ({ name }) => name },
      buildLengthColumn('x', t('fields.x'), 104),
      buildLengthColumn('y', t('fields.y'), 104),
      buildLengthColumn('h', t('fields.h'), 96),
      {
        id: 'fix',
        title: t('fields.fix'),
        width: 104,
        getValue: ({ fix }) => POINT_FIXES.indexOf(fix),
        renderCell: (point) => <PointFixChip point={point} />,
      },
      { id: 'kind', title: t('fields.kind'), width: 88, getValue: ({ kind }) => t(`kinds.${kind}`) },
      buildLengthColumn('sigma_h', t('fields.sigmaH'), 64),
      {
        id: 'measured_at',
        title: t('fields.measuredAt'),
        width: 140,
        isNumeric: true,
        getValue: ({ measured_at }) => measured_at,
        renderCell: ({ measured_at }) => formatDateTime(measured_at),
      },
      {
        id: 'observer_id',
        title: t('fields.observer'),
        width: 112,
        getValue: ({ observer_id }) => observer_id && getMemberName(observer_id),
      },
      {
        id: 'marker_type',
        title: t('fields.markerType'),
        width: 116,
        getValue: ({ marker_type }) => marker_type && t(`markerTypes.${marker_type}`),
      },
    ];
  }, [t, getMemberName]);
}

/** The leading columns that fit, widened to fill `availableWidth`. Undefined when too few fit. */
export function fitColumns(columns: PointColumn[], availableWidth: number): PointColumn[] | undefined {
  let usedWidth = 0;
  const fittingColumns = columns.filter(({ width }) => (usedWidth += width) <= availableWidth);
  if (fittingColumns.length < MIN_COLUMN_COUNT) return undefined;
  const scale = availableWidth / fittingColumns.reduce((sum, { width }) => sum + width, 0);
  return fittingColumns.map((column) => ({ ...column, width: column.width * scale }));
}

export function getCellStyle({ width, isNumeric }: PointColumn): ViewStyle {
  return {
    width,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: isNumeric ? 'flex-end' : 'flex-start',
    paddingHorizontal: spacing.sm,
  };
}
