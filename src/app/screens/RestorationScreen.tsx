import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobList, PlanList } from '@/components/restoration/RestorationLists';
import { EmptyState, MainButton, Page, SplitColumns } from '@/components/ui';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSectionRecords } from '@/hooks/records/useRecords';
import { useOpenSite } from '@/hooks/site/useOpenSite';

export function RestorationScreen(): ReactElement {
  const { t } = useTranslation('restoration');
  const navigation = useAppNavigation();
  const { section, canEditSection } = useOpenSite();
  const plans = useSectionRecords('coordinate_sets');
  const jobs = useSectionRecords('restoration_jobs');
  return (
    <Page
      title={t('title')}
      subtitle={section.name}
      width="wide"
      actions={
        canEditSection && (
          <MainButton
            icon="add"
            label={t('home.addPlan')}
            onPress={() => navigation.navigate('PlanEditor')}
          />
        )
      }
    >
      {plans.length + jobs.length === 0 ? (
        <EmptyState
          icon="architecture"
          title={t('home.emptyTitle')}
          message={t(canEditSection ? 'home.emptyMessage' : 'home.emptyViewerMessage')}
        />
      ) : (
        <SplitColumns left={<PlanList plans={plans} />} right={<JobList jobs={jobs} />} />
      )}
    </Page>
  );
}
