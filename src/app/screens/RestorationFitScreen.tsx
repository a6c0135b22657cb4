import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordPage } from '@/components/records/MissingRecordPage';
import { FitEditor } from '@/components/restoration/FitEditor';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useSectionRecords } from '@/hooks/records/useRecords';

export function RestorationFitScreen(): ReactElement {
  const { t } = useTranslation('restoration');
  const { planId } = useRouteParams<'RestorationFit'>();
  const plan = useSectionRecords('coordinate_sets').find(({ id }) => id === planId);
  return plan ? (
    <FitEditor plan={plan} />
  ) : (
    <MissingRecordPage
      table="coordinate_sets"
      recordId={planId}
      title={t('fit.title')}
      message={t('plan.missing')}
    />
  );
}
