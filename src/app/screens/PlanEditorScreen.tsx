import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordPage } from '@/components/records/MissingRecordPage';
import { PlanForm } from '@/components/restoration/PlanForm';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useSectionRecords } from '@/hooks/records/useRecords';

export function PlanEditorScreen(): ReactElement {
  const { t } = useTranslation('restoration');
  const planId = useRouteParams<'PlanEditor'>()?.planId;
  const plan = useSectionRecords('coordinate_sets').find(({ id }) => id === planId);
  if (planId !== undefined && !plan)
    return (
      <MissingRecordPage
        table="coordinate_sets"
        recordId={planId}
        title={t('plan.title')}
        message={t('plan.missing')}
      />
    );
  return <PlanForm key={planId} record={plan} />;
}
