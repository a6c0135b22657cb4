import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordPage } from '@/components/records/MissingRecordPage';
import { JobDetails } from '@/components/restoration/JobDetails';
import { useRouteParams } from '@/hooks/navigation/useAppNavigation';
import { useSectionRecords } from '@/hooks/records/useRecords';

export function RestorationJobScreen(): ReactElement {
  const { t } = useTranslation('restoration');
  const { jobId } = useRouteParams<'RestorationJob'>();
  const job = useSectionRecords('restoration_jobs').find(({ id }) => id === jobId);
  return job ? (
    <JobDetails job={job} />
  ) : (
    <MissingRecordPage
      table="restoration_jobs"
      recordId={jobId}
      title={t('job.title')}
      message={t('job.missing')}
    />
  );
}
