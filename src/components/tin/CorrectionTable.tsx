import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMeters, formatSigned, toMillimeters } from '@/domain/text/numbers';
import { type CorrectionRow, getMeasuredHeight, hasShiftMismatch } from '@/domain/tin/heightCorrection';
import { usePointOwnership } from '@/hooks/points/usePointOwnership';
import type { CorrectionEditor } from '@/hooks/tin/useCorrectionEditor';
import {
  Banner,
  Button,
  DataTable,
  EmptyState,
  Row,
  Section,
  StatusChip,
  type TableColumn,
  Text,
} from '../ui';

const PAGE_ROW_COUNT = 100;

/** What the correction gives for each measured point. */
export function CorrectionTable({ editor }: { editor: CorrectionEditor }): ReactElement {
  const { t } = useTranslation('tin');
  const { rows, controls, controlError } = editor;
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const pendingPoints = rows.flatMap(({ point, patch }) => (patch ? point : []));
  const { unchangedNotice } = usePointOwnership(pendingPoints);
  if (controlError)
    return (
      <EmptyState icon="change-history" title={t('heights.emptyTitle')} message={t('heights.emptyMessage')} />
    );

  const mismatchCount = rows.filter(({ point }) => hasShiftMismatch(point, controls)).length;
  const outsideCount = rows.filter(({ offset }) => offset === undefined).length - mismatchCount;
  const appliedCount = rows.filter(({ offset, patch }) => offset !== undefined && !patch).length;
  const columns: TableColumn<CorrectionRow>[] = [
    { title: t('heights.point'), width: 66, renderCell: ({ point }) => point.name },
    {
      title: t('heights.measured'),
      width: 88,
      isNumeric: true,
      renderCell: ({ point }) => formatMeters(getMeasuredHeight(point)),
    },
    {
      title: 'Δ mm',
      width: 60,
      isNumeric: true,
      renderCell: ({ offset }) => (offset === undefined ? '—' : formatSigned(toMillimeters(offset), 0)),
    },
    {
      title: t('heights.corrected'),
      width: 100,
      isNumeric: true,
      renderCell: ({ point, offset }) =>
        offset === undefined ? (
          <Text variant="secondary" color="warning">
            {t('heights.uncorrected')}
          </Text>
        ) : (
          formatMeters(getMeasuredHeight(point) + offset)
        ),
    },
  ];
  return (
    <Section title={t('heights.title')} testID="corrected-heights">
      <Row canWrap>
        {appliedCount > 0 && (
          <StatusChip severity="success" label={t('heights.appliedCount', { total: appliedCount })} />
        )}
        {pendingPoints.length > 0 && (
          <StatusChip
            severity="info"
            icon="schedule"
            label={t('heights.pendingCount', { total: pendingPoints.length })}
          />
        )}
        {outsideCount > 0 && (
          <StatusChip severity="warning" label={t('heights.outsideCount', { total: outsideCount })} />
        )}
      </Row>
      {mismatchCount > 0 && (
        <Banner severity="warning" message={t('heights.shiftMismatch', { total: mismatchCount })} />
      )}
      {unchangedNotice ? <Banner severity="warning" message={unchangedNotice} /> : null}
      <DataTable label={t('heights.title')} columns={columns} items={rows.slice(0, rowLimit)} />
      {rows.length > rowLimit && (
        <Button
          variant="text"
          label={t('heights.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
