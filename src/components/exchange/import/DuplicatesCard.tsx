import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isAtVertex } from '@/domain/cad/PositionIndex';
import { DUPLICATE_POLICIES, type DuplicatePoint, isHeightAddition } from '@/domain/exchange/importPoints';
import { computeDistance } from '@/domain/geometry/plane';
import { formatSigned, toMillimeters } from '@/domain/text/numbers';
import { useCanChange, useMemberName } from '@/hooks/directory/useDirectory';
import type { ImportReview } from '@/hooks/exchange/useImportReview';
import { Banner, Card, ChoiceChips, DataTable, Text } from '../../ui';

const MAX_ROW_COUNT = 10;

function computeDistanceMm({ point, existing }: DuplicatePoint): number {
  return toMillimeters(computeDistance(existing, point));
}

function formatHeightDifference({ point, existing }: DuplicatePoint): string {
  return point.h === undefined || existing.h === undefined
    ? '—'
    : formatSigned(toMillimeters(point.h - existing.h), 0);
}

/** The choice for names that the section already has, with the largest differences first. */
export function DuplicatesCard({
  review: { duplicates, policy, setPolicy },
}: {
  review: ImportReview;
}): ReactElement | null {
  const { t } = useTranslation('cad');
  const canChange = useCanChange();
  const getMemberName = useMemberName();
  const differing = useMemo(
    () =>
      duplicates
        .filter(({ point, existing }) => !isAtVertex(existing, point))
        .sort((left, right) => computeDistanceMm(right) - computeDistanceMm(left)),
    [duplicates],
  );
  if (duplicates.length === 0) return null;
  const protectedCount =
    policy === 'replace' ? duplicates.filter(({ existing }) => !canChange(existing)).length : 0;
  return (
    <Card title={t('duplicates.title', { total: duplicates.length })} testID="duplicate-names">
      <ChoiceChips
        label={t('duplicates.label')}
        hint={t(`duplicates.${policy}.hint`)}
        options={DUPLICATE_POLICIES.map((value) => ({ value, label: t(`duplicates.${value}.name`) }))}
        value={policy}
        onChange={setPolicy}
      />
      {protectedCount > 0 && (
        <Banner severity="info" message={t('duplicates.protected', { total: protectedCount })} />
      )}
      {differing.every(isHeightAddition) ? (
        <Text variant="secondary">
          {differing.length === 0
            ? t('duplicates.identical')
            : t('duplicates.heightsOnly', { total: differing.length })}
        </Text>
      ) : (
        <DataTable
          label={t('duplicates.differences')}
          items={differing.slice(0, MAX_ROW_COUNT)}
          columns={[
            { title: t('columns.name'), width: 64, renderCell: ({ existing }) => existing.name },
            {
              title: t('duplicates.owner'),
              width: 76,
              renderCell: ({ existing }) => getMemberName(existing.owner_id),
            },
            { title: t('duplicates.distance'), width: 76, isNumeric: true, renderCell: computeDistanceMm },
            { title: t('duplicates.height'), width: 68, isNumeric: true, renderCell: formatHeightDifference },
          ]}
        />
      )}
      {differing.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="mutedText">
          {t('duplicates.more', { total: differing.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </Card>
  );
}
