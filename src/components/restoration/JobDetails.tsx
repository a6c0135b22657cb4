import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listJobDesigns, listOutdatedPairs } from '@/domain/restoration/solution';
import { formatDateTime } from '@/domain/text/dates';
import { useMemberName } from '@/hooks/directory/useDirectory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRecord, useRecordLookup } from '@/hooks/records/useRecords';
import { useCurrentJobs } from '@/hooks/restoration/useCurrentJobs';
import { useStakeoutEntries } from '@/hooks/stakeout/useStakeoutEntries';
import type { RestorationJob } from '@/types/records/restorationJob';
import { DeleteRecordButton } from '../records/DeleteRecordButton';
import { SheetButton } from '../sheets/SheetButton';
import { StakeoutCard } from '../stakeout/StakeoutCard';
import { StartStakeoutButton } from '../stakeout/StartStakeoutButton';
import { Banner, Button, Card, Page, Row, SplitColumns, Text } from '../ui';
import { DistanceCard, ResidualCard } from './FitResultCards';
import { FitVerdict } from './FitVerdict';
import { JobOutlineCard } from './JobOutlineCard';
import { MethodComparison } from './MethodComparison';
import { SavedPairList } from './PairList';

export function JobDetails({ job }: { job: RestorationJob }): ReactElement {
  const { t } = useTranslation(['restoration', 'stakeout']);
  const navigation = useAppNavigation();
  const getMemberName = useMemberName();
  const plan = useRecord('coordinate_sets', job.coordinate_set_id);
  const currentJob = useCurrentJobs().find(
    ({ coordinate_set_id }) => coordinate_set_id === job.coordinate_set_id,
  );
  const outdatedNames = listOutdatedPairs(job, useRecordLookup('points')).map((pair) => pair.measured_name);
  const entries = useStakeoutEntries(useMemo(() => listJobDesigns(job), [job]));

  return (
    <Page
      title={t('job.title')}
      subtitle={job.name}
      width="wide"
      headerActions={
        <DeleteRecordButton
          table="restoration_jobs"
          record={job}
          title={t('job.deleteTitle')}
          message={t('job.deleteMessage')}
          onDeleted={() => navigation.popTo('Restoration')}
        />
      }
      actions={<StartStakeoutButton entries={currentJob?.id === job.id ? entries : []} />}
    >
      {currentJob && currentJob.id !== job.id && (
        <Banner
          severity="warning"
          message={t('job.superseded')}
          actions={
            <Button
              variant="secondary"
              label={t('job.openCurrent')}
              onPress={() => navigation.replace('RestorationJob', { jobId: currentJob.id })}
            />
          }
        />
      )}
      {outdatedNames.length > 0 && (
        <Banner severity="warning" message={t('job.outdated', { names: outdatedNames.join(', ') })} />
      )}
      <SplitColumns
        left={
          <>
            <FitVerdict solution={job} />
            <Text variant="secondary" color="mutedText">
              {t('job.savedBy', { time: formatDateTime(job.created_at), owner: getMemberName(job.owner_id) })}
            </Text>
            {entries.length > 0 ? (
              <StakeoutCard title={t('stakeout:list.title')} entries={entries} />
            ) : (
              <Banner severity="info" message={t('fit.noRestoredPoints')} />
            )}
            {job.rings.length > 0 && <JobOutlineCard job={job} title={t('plan.outlines')} />}
            <Row canWrap>
              <Button
                isFlexible
                variant="secondary"
                icon="refresh"
                label={t('job.refit')}
                isDisabled={!plan}
                onPress={() => navigation.replace('RestorationFit', { planId: job.coordinate_set_id })}
              />
              <SheetButton kind="restoration" subjectId={job.id} />
            </Row>
            <MethodComparison solution={job} />
          </>
        }
        right={
          <>
            <ResidualCard solution={job} />
            <Card title={`${t('fit.pairs')} · ${t('fit.toleranceValue', { tolerance: job.tolerance_mm })}`}>
              <SavedPairList solution={job} />
            </Card>
            <DistanceCard solution={job} />
          </>
        }
      />
    </Page>
  );
}
