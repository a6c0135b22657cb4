import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PointDetails } from '@/components/points/PointDetails';
import { ShowOnMapButton } from '@/components/points/ShowOnMapButton';
import { EmptyState, Page } from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useRecord } from '@/hooks/records/useRecords';

export function PointDetailsScreen(): ReactElement {
  const { t } = useTranslation('points');
  const navigation = useAppNavigation();
  const point = useRecord('points', useRouteParams<'PointDetails'>().pointId);
  return (
    <Page title={point?.name ?? t('title')} headerActions={point && <ShowOnMapButton points={[point]} />}>
      {point ? (
        <PointDetails point={point} onDeleted={navigation.goBack} />
      ) : (
        <EmptyState icon="location-off" title={t('details.notFound')} />
      )}
    </Page>
  );
}
