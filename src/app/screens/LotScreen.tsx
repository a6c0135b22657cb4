import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LotDetails } from '@/components/parcel/LotDetails';
import { MissingRecordPage } from '@/components/records/MissingRecordPage';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useLots } from '@/hooks/parcel/useLots';

export function LotScreen(): ReactElement {
  const { t } = useTranslation('parcel');
  const { lotId } = useRouteParams<'Lot'>();
  const lot = useLots().find(({ feature }) => feature.id === lotId);
  return lot ? (
    <LotDetails {...lot} />
  ) : (
    <MissingRecordPage table="features" recordId={lotId} title={t('title')} message={t('missing')} />
  );
}
