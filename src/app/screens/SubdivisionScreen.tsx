import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubdivisionForm } from '@/components/parcel/SubdivisionForm';
import { MissingRecordPage } from '@/components/records/MissingRecordPage';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useLots } from '@/hooks/parcel/useLots';
import { translateError } from '@/i18n/messages';

export function SubdivisionScreen(): ReactElement {
  const { t, i18n } = useTranslation('parcel');
  const { lotId } = useRouteParams<'Subdivision'>();
  const lot = useLots().find(({ feature }) => feature.id === lotId);
  if (lot?.survey) return <SubdivisionForm key={lot.feature.vertex_ids.join()} survey={lot.survey} />;
  return (
    <MissingRecordPage
      title={t('subdivision.title')}
      message={lot ? translateError(i18n, lot.error) : t('missing')}
    />
  );
}
