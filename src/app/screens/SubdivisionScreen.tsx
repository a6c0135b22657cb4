import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubdivisionForm } from '@/components/parcel/SubdivisionForm';
import { MissingRecordPage } from '@/components/records/MissingRecordPage';
import { ErrorBanner, Page } from '@/components/ui';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useLots } from '@/hooks/parcel/useLots';

export function SubdivisionScreen(): ReactElement {
  const { t } = useTranslation('parcel');
  const { lotId } = useRouteParams<'Subdivision'>();
  const lot = useLots().find(({ feature }) => feature.id === lotId);
  if (lot?.survey) return <SubdivisionForm key={lot.feature.vertex_ids.join()} survey={lot.survey} />;
  const title = t('subdivision.title');
  if (!lot)
    return <MissingRecordPage table="features" recordId={lotId} title={title} message={t('missing')} />;
  return (
    <Page title={title} subtitle={lot.feature.lot.lot_number}>
      <ErrorBanner error={lot.error} />
    </Page>
  );
}
