import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareDistances } from '@/domain/restoration/solution';
import { buildRestorationSketch } from '@/domain/sketch/sketches';
import { formatPosition } from '@/domain/measurement/pointText';
import { formatMeters, formatSigned } from '@/domain/text/numbers';
import type { RestorationSolution } from '@/types/records/restorationJob';
import { PlanSketch } from '../sketch/PlanSketch';
import { Card, DataTable, ListRow, PagedRows, Text } from '../ui';

interface SolutionProps {
  solution: RestorationSolution;
}

export function ResidualCard({ solution }: SolutionProps): ReactElement {
  const { t } = useTranslation('restoration');
  return (
    <Card title={t('fit.residuals')}>
      <PlanSketch sketch={buildRestorationSketch(solution)} label={t('fit.residuals')} />
      <Text variant="caption" color="mutedText">
        {t('fit.residualLegend')}
      </Text>
    </Card>
  );
}

export function DistanceCard({ solution }: SolutionProps): ReactElement {
  const { t } = useTranslation('restoration');
  return (
    <Card title={t('fit.distances')}>
      <DataTable
        label={t('fit.distances')}
        items={compareDistances(solution)}
        columns={[
          {
            title: t('fit.side'),
            width: 74,
            renderCell: ({ from, to }) => `${from.recorded_id}–${to.recorded_id}`,
          },
          {
            title: t('fit.recordedDistance'),
            width: 74,
            isNumeric: true,
            renderCell: (row) => formatMeters(row.recordedDistance),
          },
          {
            title: t('fit.measuredDistance'),
            width: 74,
            isNumeric: true,
            renderCell: (row) => formatMeters(row.measuredDistance),
          },
          {
            title: t('fit.difference'),
            width: 64,
            isNumeric: true,
            renderCell: (row) => formatSigned(row.differenceMm, 0),
          },
        ]}
      />
    </Card>
  );
}

export function RestoredPointCard({ solution: { stakeout_points: corners } }: SolutionProps): ReactElement {
  const { t } = useTranslation('restoration');
  return (
    <Card title={t('fit.restoredPoints')}>
      <PagedRows
        items={corners}
        renderRow={(corner) => (
          <ListRow
            key={corner.name}
            testID={`restored-${corner.name}`}
            title={corner.name}
            description={formatPosition(corner)}
            indicator={<Text variant="numeric">{`±${Math.ceil(corner.radius_mm)}\u00a0mm`}</Text>}
          />
        )}
      />
      <Text variant="secondary" color="mutedText">
        {t(corners.length > 0 ? 'fit.radiusHint' : 'fit.noRestoredPoints')}
      </Text>
    </Card>
  );
}
