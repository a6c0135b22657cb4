import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PointDetails } from '@/components/points/PointDetails';
import { ShowOnMapButton } from '@/components/points/ShowOnMapButton';
import { MissingRecordPage } from '@/components/records/MissingRecordPage';
import { Page } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useRecord } from '@/hooks/records/useRecords';

export function PointDetailsScreen(): ReactElement {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  const { pointId } = useRouteParams<'PointDetails'>();
  const point = useRecord('points', pointId);
  if (!point)
    return (
      <MissingRecordPage
        table="points"
        recordId={pointId}
        title={t('title')}
        message={t('details.notFound')}
      />
    );
  return (
    <Page title={point.name} headerActions={<ShowOnMapButton points={[point]} />}>
      <PointDetails point={point} onDeleted={navigation.goBack} />
    </Page>
  );
}
