import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/domain/text/dates';
import { sortByName } from '@/domain/text/search';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRestorationIndex } from '@/hooks/restoration/useRestorationIndex';
import type { CoordinateSet } from '@/types/records/coordinateSet';
import type { RestorationJob } from '@/types/records/restorationJob';
import { Card, ListRow, PagedRows, StatusChip, Text } from '../ui';
import { FitStatusChip } from './FitStatusChip';

export function PlanList({ plans }: { plans: readonly CoordinateSet[] }): ReactElement {
  const { t } = useTranslation('restoration');
  const navigation = useAppNavigation();
  const getMemberName = useMemberName();
  return (
    <Card title={t('home.plans')} testID="plan-list">
      {plans.length === 0 && <Text color="mutedText">{t('home.emptyTitle')}</Text>}
      <PagedRows
        items={sortByName(plans)}
        renderRow={({ id, name, points, owner_id }) => (
          <ListRow
            key={id}
            icon="architecture"
            title={name}
            description={t('home.planSummary', { total: points.length, owner: getMemberName(owner_id) })}
            onPress={() => navigation.navigate('RestorationFit', { planId: id })}
          />
        )}
      />
    </Card>
  );
}

function JobStatusChip({ job }: { job: RestorationJob }): ReactElement {
  const { t } = useTranslation('restoration');
  const state = useRestorationIndex().getJobState(job.id);
  if (state === 'current') return <FitStatusChip status={job.validation_status} />;
  return (
    <StatusChip
      severity={state === 'changed' ? 'danger' : 'neutral'}
      icon="history"
      label={t(`home.${state}`)}
    />
  );
}

export function JobList({ jobs }: { jobs: readonly RestorationJob[] }): ReactElement {
  const { t } = useTranslation('restoration');
  const navigation = useAppNavigation();
  return (
    <Card title={t('home.jobs')} testID="job-list">
      {jobs.length === 0 && <Text color="mutedText">{t('home.noJobs')}</Text>}
      <PagedRows
        items={[...jobs].sort((left, right) => right.created_at - left.created_at)}
        renderRow={(job) => (
          <ListRow
            key={job.id}
            title={job.name}
            description={`${formatDateTime(job.created_at)} · RMS\u00a0${job.rms_mm.toFixed(1)}\u00a0mm`}
            indicator={<JobStatusChip job={job} />}
            onPress={() => navigation.navigate('RestorationJob', { jobId: job.id })}
          />
        )}
      />
    </Card>
  );
}
