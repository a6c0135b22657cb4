import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { abbreviateValue } from '@/domain/text/abbreviation';
import { Card, DataTable } from '../../ui';

const MAX_ROW_COUNT = 50;

export function SkippedEntities({
  skippedCounts,
}: {
  skippedCounts: Record<string, number>;
}): ReactElement | null {
  const { t } = useTranslation('cad');
  const entries = Object.entries(skippedCounts).sort((left, right) => right[1] - left[1]);
  if (entries.length === 0) return null;
  return (
    <Card title={t('skipped.title')} testID="skipped-entities">
      <DataTable
        label={t('skipped.title')}
        items={entries.slice(0, MAX_ROW_COUNT)}
        columns={[
          { title: t('skipped.type'), width: 200, renderCell: ([typeName]) => abbreviateValue(typeName) },
          {
            title: t('skipped.count'),
            width: 70,
            isNumeric: true,
            renderCell: ([, total]) => t('total', { total }),
          },
        ]}
      />
    </Card>
  );
}
